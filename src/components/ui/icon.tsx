import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { palette, type Tone } from '@/constants/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration: the control around it carries the name. */
export function Icon({
  name,
  tone = 'ink',
  size = 18,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
}
