import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useIsHydrated } from '@/hooks/platform/useIsHydrated';
import { useThemeStore } from '@/stores/themeStore';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './RootNavigator';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export function RootLayout(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  const hasTheme = useIsHydrated(useThemeStore);
  const isReady = (hasFonts || fontError !== null) && hasTheme;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
