import { mapValues } from 'es-toolkit';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES } from '@/constants/colors';
import { useThemeName } from '@/hooks/theme/useTheme';

/** "#FF6B2C" becomes "255 107 44", the form that Tailwind's opacity modifier needs. */
function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

const THEMES = mapValues(PALETTES, (palette, name) => {
  const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
  return {
    variables: vars(mapValues(palette, toRgbChannels)),
    navigation: { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } },
  };
});

/** Applies the active palette to class names, navigators and the status bar. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const themeName = useThemeName();
  return (
    <ThemeProvider value={THEMES[themeName].navigation}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={THEMES[themeName].variables}>
        <View className="flex-1 overflow-hidden bg-background">{children}</View>
      </View>
    </ThemeProvider>
  );
}
