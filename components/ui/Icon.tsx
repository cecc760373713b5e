import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/colors';
import { usePalette } from '@/hooks/theme/useTheme';

interface IconProps {
  as: LucideIcon;
  tone?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({
  as: Glyph,
  tone = 'foreground',
  size = 20,
  strokeWidth = 2,
  isFilled,
}: IconProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Glyph
      aria-hidden
      color={color}
      fill={isFilled ? color : 'none'}
      size={size}
      strokeWidth={strokeWidth}
    />
  );
}
