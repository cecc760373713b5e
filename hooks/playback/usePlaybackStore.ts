import type { Rendition } from '@clubform/domain/documents/video';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { createPlaybackStore, type PlaybackStore } from '@/stores/playbackStore';

const EMPTY_TIMELINE = { fps: 1, frame_count: 1 };

/** Playback pauses when the screen loses focus or the app leaves the foreground. */
export function usePlaybackStore(rendition: Rendition | null): PlaybackStore {
  const { fps, frame_count: frameCount } = rendition ?? EMPTY_TIMELINE;
  const store = useMemo(() => createPlaybackStore(fps, frameCount), [fps, frameCount]);

  useFocusEffect(
    useCallback(() => {
      const { pause } = store.getState();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') pause();
      });
      return () => {
        subscription.remove();
        pause();
      };
    }, [store]),
  );

  return store;
}
