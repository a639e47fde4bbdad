import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { corner, palette, space } from '@/constants/tokens';

function Pullable({ onPull, children }: { onPull: () => void; children: ReactElement }): ReactElement {
  const pull = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }, finished) => {
      if (finished && translationY > space.lg) onPull();
    });
  return <GestureDetector gesture={pull}>{children}</GestureDetector>;
}

/** Pull it down to close the sheet. Only the handle listens, so the gesture never fights the sheet's scrolling. */
export function SheetHandle({ onClose }: { onClose: () => void }): ReactElement {
  // Setting up a gesture is slow, above all the first time, so the sheet is drawn first.
  const drawn = useDeferredValue(true, false);
  const grip = (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
  return drawn ? <Pullable onPull={onClose}>{grip}</Pullable> : grip;
}

const styles = StyleSheet.create({
  grip: { alignItems: 'center', paddingVertical: space.sm },
  handle: { width: 36, height: 4, borderRadius: corner.full, backgroundColor: palette.outline },
});
