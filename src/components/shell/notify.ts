import { AccessibilityInfo, Vibration } from 'react-native';
import { toast } from 'sonner-native';

import { dotted } from '@/game/wording';
import type { Notice } from '@/store/store';

export function notify({ title, detail, urgent }: Notice): void {
  if (urgent) Vibration.vibrate(600);
  AccessibilityInfo.announceForAccessibility(dotted(title, detail));
  // A toast is slow to draw, so the change that it tells of is drawn first.
  requestAnimationFrame(() =>
    setTimeout(() => toast(title, { description: detail, duration: urgent ? 8_000 : 4_000 })),
  );
}
