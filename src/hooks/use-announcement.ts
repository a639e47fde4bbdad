import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this when it appears. On a phone, the alert role alone says nothing. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
