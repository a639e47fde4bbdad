import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';

/** Equal columns that wrap. Each row is as tall as its tallest tile, provided that tiles grow. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactElement {
  // Rounded down, so that a row never adds up to more than its width.
  const cell = { width: `${Math.floor(10_000 / columns) / 100}%` } as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={[styles.cell, cell]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.hair },
  cell: { padding: space.hair, flexDirection: 'row' },
});
