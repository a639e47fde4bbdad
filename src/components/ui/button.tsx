import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { common, fills } from '@/components/ui/common';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tap, type TapProps } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { corner, space } from '@/constants/tokens';

const LOOKS = {
  main: { style: fills.ink, tone: 'surface' },
  danger: { style: fills.red, tone: 'surface' },
  selected: { style: fills.muted, tone: 'surface' },
  quiet: { style: fills.quiet, tone: 'ink' },
  outlined: { style: common.outlined, tone: 'ink' },
  plain: { style: null, tone: 'ink' },
} as const;

/** A pill. `wide` shares out the room of its row, and `small` suits a crowded one. */
export function Button({
  label,
  icon,
  look = 'quiet',
  wide,
  small,
  style,
  ...rest
}: TapProps & {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  wide?: boolean;
  small?: boolean;
}): ReactElement {
  const { tone, style: fill } = LOOKS[look];
  return (
    <Tap
      aria-label={label}
      style={[styles.pill, fill, look === 'plain' && styles.bare, wide && styles.wide, style]}
      {...rest}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Txt kind={small ? 'smallStrong' : 'strong'} tone={tone} centred style={common.shrink}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.gutter, borderRadius: corner.full },
  bare: { paddingHorizontal: space.xs },
  wide: { flexGrow: 1, flexShrink: 1 },
});
