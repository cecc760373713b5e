import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '@/constants/motion';
import { cn } from '@/lib/classNames';

const PRESSED_SCALE = 0.96;

/** A button that shrinks while pressed. It sizes to its content; wrap it in a View to flex it. */
export function SpringPressable({ className, ...props }: PressableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={scaleStyle}>
      <Pressable
        role="button"
        className={cn('active:opacity-80', className)}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        {...props}
      />
    </Animated.View>
  );
}
