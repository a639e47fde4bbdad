import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toneOf } from '@/components/ui/code-chip';
import { fills } from '@/components/ui/common';
import { corner, palette, space } from '@/constants/tokens';
import type { Spell } from '@/game/standing';

/** A player's game: green on the field, each reason's colour off it, and a mark at half time. Text beside it says the same. */
export function SpellBar({
  spells,
  played,
  halfTime,
}: {
  spells: Spell[];
  played: number;
  halfTime: number | null;
}): ReactElement {
  const share = (seconds: number) => `${(100 * seconds) / Math.max(1, played)}%` as const;
  return (
    <View aria-hidden style={styles.box}>
      <View style={styles.track}>
        {spells.map(({ from, to, state, reason }) => (
          <View
            key={from}
            style={[fills[state === 'onField' ? 'green' : toneOf(reason)], { width: share(to - from) }]}
          />
        ))}
      </View>
      {halfTime !== null && halfTime < played && <View style={[styles.mark, { left: share(halfTime) }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: space.hair },
  track: {
    height: 10,
    flexDirection: 'row',
    borderRadius: corner.sm,
    overflow: 'hidden',
    backgroundColor: palette.track,
  },
  mark: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: palette.ink },
});
