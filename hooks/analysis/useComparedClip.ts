import type { Repetition, ScoredAnalysis } from '@clubform/domain/documents/analysis';
import type { Rendition, Video } from '@clubform/domain/documents/video';
import { useState } from 'react';
import type { PlaybackStore } from '@/stores/playbackStore';
import { usePlaybackStore } from '../playback/usePlaybackStore';

export interface ScoredClip {
  video: Video;
  rendition: Rendition;
  analysis: ScoredAnalysis;
}

export interface ComparedClip extends ScoredClip {
  playback: PlaybackStore;
  repetition: Repetition;
  repetitionIndex: number;
  selectRepetition(repetitionIndex: number): void;
}

function findBestRepetitionIndex({ repetitions }: ScoredAnalysis): number {
  const scores = repetitions.map(({ score }) => score ?? -1);
  return Math.max(0, scores.indexOf(Math.max(...scores)));
}

/** A clip without repetitions is aligned on its middle. */
function getWholeClipRepetition({ frame_count, fps }: Rendition): Repetition {
  const endSec = (frame_count - 1) / fps;
  return { start_sec: 0, key_event_sec: endSec / 2, end_sec: endSec, score: null };
}

/** Selects the best repetition first. */
export function useComparedClip(clip: ScoredClip): ComparedClip {
  const { rendition, analysis } = clip;
  const playback = usePlaybackStore(rendition);
  const [repetitionIndex, selectRepetition] = useState(() => findBestRepetitionIndex(analysis));
  const repetition = analysis.repetitions[repetitionIndex] ?? getWholeClipRepetition(rendition);
  return { ...clip, playback, repetition, repetitionIndex, selectRepetition };
}
