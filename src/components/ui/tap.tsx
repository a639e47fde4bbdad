import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH } from '@/constants/tokens';

export type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped: big enough for a thumb, with a role, and showing that it was pressed. */
export function Tap({ style, disabled, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
