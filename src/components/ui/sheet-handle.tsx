import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { corner, palette, space } from '@/constants/tokens';

function Flickable({ onFlick, children }: { onFlick: () => void; children: ReactElement }): ReactElement {
  const flick = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onFlick);
  return <GestureDetector gesture={flick}>{children}</GestureDetector>;
}

/** Flick it down to close the sheet. Only the handle listens, so the gesture never fights the sheet's scrolling. */
export function SheetHandle({ onClose }: { onClose: () => void }): ReactElement {
  // Setting up a gesture is slow, above all the first time, so the sheet is drawn first.
  const drawn = useDeferredValue(true, false);
  const grip = (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
  return drawn ? <Flickable onFlick={onClose}>{grip}</Flickable> : grip;
}

const styles = StyleSheet.create({
  grip: { alignItems: 'center', paddingVertical: space.sm },
  handle: { width: 36, height: 4, borderRadius: corner.full, backgroundColor: palette.outline },
});
