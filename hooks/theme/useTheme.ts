import { useColorScheme } from 'react-native';
import { PALETTES, type Palette, type ThemeName } from '@/constants/colors';
import { useThemeStore } from '@/stores/themeStore';

export function useThemeName(): ThemeName {
  const preference = useThemeStore((state) => state.preference);
  const systemScheme = useColorScheme();
  if (preference !== 'system') return preference;
  return systemScheme === 'light' ? 'light' : 'dark';
}

/** For SVG, charts and native props. Views and text take colours from class names. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
