import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { usePalette } from '@/hooks/theme/useTheme';

export function Spinner({ tone = 'muted' }: { tone?: ColorName }): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={usePalette()[tone]} />;
}
