import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Covers a page's buttons as it appears, so that the second half of a double tap cannot answer it unread. */
export function DoubleTapShield(): ReactElement | null {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
