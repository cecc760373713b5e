import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useSessionStore } from '@/stores/sessionStore';

/** Calls onNavigate when a link, a tapped push or a team switch is about to open a screen. */
export function useExternalNavigation(onNavigate: () => void): void {
  const handleNavigation = useEffectEvent(onNavigate);

  useEffect(() => {
    const linkSubscription = Linking.addEventListener('url', () => handleNavigation());
    const unsubscribeFromStore = useSessionStore.subscribe((state, previous) => {
      if (state.pendingPath !== null && previous.pendingPath === null) handleNavigation();
    });
    return () => {
      linkSubscription.remove();
      unsubscribeFromStore();
    };
  }, []);
}
