import type { StatusChangeEventPayload, VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

/** true once player has been ready, also while it later seeks or buffers. Reports its failure. */
export function useHasPlayerLoaded(
  player: VideoPlayer,
  onError: (message: string) => void,
): boolean {
  const [hasLoaded, setHasLoaded] = useState(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    function handleStatus({ status, error }: StatusChangeEventPayload): void {
      if (status === 'readyToPlay') setHasLoaded(true);
      if (status === 'error') reportError(error?.message ?? 'the player gave no reason');
    }
    const subscription = player.addListener('statusChange', handleStatus);
    // The native player starts loading during render, so its event can precede this listener.
    handleStatus({ status: player.status });
    return () => subscription.remove();
  }, [player]);

  return hasLoaded;
}
