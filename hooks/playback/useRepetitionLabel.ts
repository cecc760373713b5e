import type { ScoredMovement } from '@clubform/domain/documents/analysis';
import { useStore } from 'zustand';
import { getRepetitionLabel } from '@/lib/playback/repetitionLabel';
import type { PlaybackStore } from '@/stores/playbackStore';

export function useRepetitionLabel(
  playback: PlaybackStore,
  movement: ScoredMovement | null,
): string | null {
  return useStore(
    playback,
    ({ frameIndex, fps }) => movement && getRepetitionLabel(movement, frameIndex, fps),
  );
}
