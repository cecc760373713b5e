import { range } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { usePalette } from '@/hooks/theme/useTheme';

const PARTICLE_COUNT = 16;
const START_RADIUS = 40;
/** The burst starts as the score ring finishes filling. */
const START_DELAY_MS = 600;
const BURST_TIMING = { duration: 1100, easing: Easing.out(Easing.quad) };

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const { accent, warning, success } = usePalette();
  const directionDegrees = (360 * index) / PARTICLE_COUNT;
  const travel = index % 2 === 0 ? 34 : 20;
  const burstStyle = useAnimatedStyle(() => ({
    opacity: Math.sin(Math.PI * progress.get()),
    transform: [
      { rotate: `${directionDegrees}deg` },
      { translateY: START_RADIUS + travel * progress.get() },
    ],
  }));
  const backgroundColor = [accent, warning, success][index % 3];
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 4, height: 10, borderRadius: 2, backgroundColor },
        burstStyle,
      ]}
    />
  );
}

/** One burst around its parent's centre. With reduced motion it ends at once, and nothing shows. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(START_DELAY_MS, withTiming(1, BURST_TIMING))), [progress]);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {range(PARTICLE_COUNT).map((index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}
