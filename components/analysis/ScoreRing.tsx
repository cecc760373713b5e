import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SCORE = 100;
const FILL_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };
const SIZES = {
  large: { diameter: 84, strokeWidth: 8, textVariant: 'title' },
  small: { diameter: 48, strokeWidth: 5, textVariant: 'strong' },
} as const;

/** The large ring fills once when it appears; the small one repeats a score and starts full. */
export function ScoreRing({
  score,
  size,
}: {
  score: number;
  size: keyof typeof SIZES;
}): ReactElement {
  const palette = usePalette();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;

  const shownScore = useSharedValue(size === 'large' ? 0 : score);
  useEffect(() => shownScore.set(withTiming(score, FILL_TIMING)), [shownScore, score]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownScore.get() / MAX_SCORE),
  }));

  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} out of ${MAX_SCORE}`}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <View style={StyleSheet.absoluteFill} className="-rotate-90">
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={palette.raised} />
          <AnimatedCircle
            {...circle}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant={textVariant} isNumeric allowFontScaling={false} className="font-bold">
        {score}
      </Text>
    </View>
  );
}
