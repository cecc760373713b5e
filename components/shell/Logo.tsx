import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LOGO } from '@/constants/logo';
import { usePalette } from '@/hooks/theme/useTheme';

export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={palette.accent} />
      <Circle {...LOGO.head} fill={palette['on-accent']} />
      <Path
        d={LOGO.bodyPath}
        fill="none"
        stroke={palette['on-accent']}
        strokeWidth={LOGO.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
