import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { common, fills } from '@/components/ui/common';
import { Tap, type TapProps } from '@/components/ui/tap';
import { Txt, type TextKind } from '@/components/ui/txt';
import { corner, space } from '@/constants/tokens';

/** One of several options: a figure, words, or a figure over its words. */
export function Choice({
  figure,
  figureKind = 'title',
  words,
  selected,
  outlined,
  style,
  ...rest
}: TapProps & {
  figure?: string | null;
  figureKind?: TextKind;
  words?: string;
  selected: boolean;
  outlined?: boolean;
}): ReactElement {
  const tone = selected ? 'surface' : 'ink';
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      style={[styles.tile, outlined ? common.outlined : fills.quiet, selected && fills.muted, style]}
      {...rest}
    >
      {!!figure && (
        <Txt kind={figureKind} tone={tone}>
          {figure}
        </Txt>
      )}
      {!!words && (
        <Txt kind={figure ? 'small' : 'smallStrong'} tone={tone} centred>
          {words}
        </Txt>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: corner.md, padding: space.xs } });
