import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { common } from '@/components/ui/common';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { TOUCH, palette, space } from '@/constants/tokens';

/** A pinned header, a body and a pinned footer, clear of the system bars and the keyboard. */
export function Screen({
  header,
  footer,
  covered = false,
  children,
}: {
  header: ReactNode;
  footer?: ReactNode;
  /** A sheet is over the screen, which screen readers and keyboards should then pass by. */
  covered?: boolean;
  children: ReactNode;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      collapsable={false}
      role="main"
      aria-hidden={covered}
      {...{ inert: covered }}
      style={[styles.screen, { paddingBottom: bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" enabled={!covered} style={common.grow}>
        <View style={[styles.header, { paddingTop: top }]}>{header}</View>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

export function BackButton(): ReactElement {
  return (
    <Tap aria-label="Back" onPress={() => router.back()}>
      <Icon name="chevron-back-circle-outline" tone="muted" size={28} />
    </Tap>
  );
}

export function TitleBar({ title, back }: { title: string; back?: boolean }): ReactElement {
  return (
    <View style={[styles.bar, back && styles.balanced]}>
      {back && <BackButton />}
      <Txt role="heading" kind="title" tone="green" centred style={common.grow}>
        {title}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  header: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  footer: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
  bar: { minHeight: TOUCH, marginTop: space.xs, flexDirection: 'row', alignItems: 'center' },
  balanced: { paddingRight: TOUCH },
});
