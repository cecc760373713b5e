import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '@/constants/motion';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DRAG_DISTANCE = 120;

interface ZoomViewProps {
  /** Called after a vertical drag while not zoomed in. */
  onDismiss(): void;
  children: ReactNode;
}

/** Fills the window; pinch or double tap zooms, and a drag pans. */
export function ZoomView({ onDismiss, children }: ZoomViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  /** Animates to targetScale, and moves the content back so that it covers the window. */
  function animateToScale(targetScale: number): void {
    const maxOffsetX = (width * (targetScale - 1)) / 2;
    const maxOffsetY = (height * (targetScale - 1)) / 2;
    scale.set(withSpring(targetScale, SPRING));
    offsetX.set(withSpring(clamp(offsetX.get(), -maxOffsetX, maxOffsetX), SPRING));
    offsetY.set(withSpring(clamp(offsetY.get(), -maxOffsetY, maxOffsetY), SPRING));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd((event) => {
      if (scale.get() === 1 && Math.abs(event.translationY) > DISMISS_DRAG_DISTANCE) onDismiss();
      else animateToScale(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} className="flex-1">
        <Animated.View style={[{ flex: 1 }, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
