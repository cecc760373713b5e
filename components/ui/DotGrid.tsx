import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Pattern, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/hooks/theme/useTheme';

/** The faint grid behind the top of every screen. */
export function DotGrid(): ReactElement {
  const palette = usePalette();
  const id = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-96">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={`${id}dots`} width={16} height={16} patternUnits="userSpaceOnUse">
            <Circle cx={8} cy={8} r={1} fill={palette.muted} opacity={0.16} />
          </Pattern>
          <LinearGradient id={`${id}fade`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.background} stopOpacity={0} />
            <Stop offset="1" stopColor={palette.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}dots)`} />
        <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
      </Svg>
    </View>
  );
}
