import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;
const SWIPE_DISTANCE = 70;

/** Reports a horizontal swipe: 1 towards the left, -1 towards the right. Vertical drags scroll. */
export function SwipeArea({
  onSwipe,
  children,
}: {
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}): ReactElement {
  const gesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </GestureDetector>
  );
}
