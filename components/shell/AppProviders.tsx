import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useOpenOverlayCount } from '@/components/ui/Overlay';
import { createQueryClient } from '@/services/queryClient';
import { ThemeScope } from './ThemeScope';
import { ToastHost } from './ToastHost';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const isCovered = useOpenOverlayCount((count) => count > 0);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeScope>
            <View
              className="flex-1"
              collapsable={false}
              importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            >
              {children}
            </View>
            <PortalHost />
            <ToastHost />
          </ThemeScope>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
