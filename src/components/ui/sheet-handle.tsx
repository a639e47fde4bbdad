import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { corner, palette, space } from '@/constants/tokens';

/** Flick it down to close the sheet. Only the handle listens, so the gesture never fights the sheet's scrolling. */
export function SheetHandle({ onClose }: { onClose: () => void }): ReactElement {
  const flick = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  return (
    <GestureDetector gesture={flick}>
      <View style={styles.grip}>
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: { alignItems: 'center', paddingVertical: space.sm },
  handle: { width: 36, height: 4, borderRadius: corner.full, backgroundColor: palette.outline },
});
