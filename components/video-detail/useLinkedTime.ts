import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import type { PlaybackStore } from '@/stores/playbackStore';

const linkedTimeSchema = z.coerce.number().nonnegative().nullable().catch(null);

/** Pauses playback at the search parameter t, in seconds, once the clip can play. */
export function useLinkedTime(playback: PlaybackStore, canPlay: boolean): void {
  const timeSec = linkedTimeSchema.parse(useLocalSearchParams().t);
  useEffect(() => {
    if (timeSec === null || !canPlay) return;
    playback.getState().pauseAtTime(timeSec);
    // Clearing the parameter lets a later link to the same time seek again.
    router.setParams({ t: undefined });
  }, [playback, canPlay, timeSec]);
}
