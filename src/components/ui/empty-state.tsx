import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { space } from '@/constants/tokens';

/** Says that there is nothing here, and what to do next. */
export function EmptyState({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.box}>
      <Txt kind="lead" centred>
        {title}
      </Txt>
      <Txt tone="muted" centred>
        {hint}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
});
