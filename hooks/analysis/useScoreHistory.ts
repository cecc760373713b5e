import type { Video } from '@clubform/domain/documents/video';
import { getPreviousClipQuery, getTopClipsQuery } from '@/services/analysis/clipHistoryQueries';
import { useLiveQuery } from '../queries/useLiveQuery';

export interface ScoreHistory {
  /** null for the owner's first clip of this movement, and while loading. */
  previousScore: number | null;
  /** video improves on an earlier clip, and no other clip equals its score. */
  isPersonalBest: boolean;
}

export function useScoreHistory(video: Video): ScoreHistory {
  const previous = useLiveQuery(getPreviousClipQuery(video));
  const top = useLiveQuery(getTopClipsQuery(video));
  const previousScore = previous.status === 'ready' ? (previous.data[0]?.score ?? null) : null;
  const [best, runnerUp] = top.status === 'ready' ? top.data : [];
  return {
    previousScore,
    isPersonalBest:
      previousScore !== null && best?.id === video.id && best.score !== runnerUp?.score,
  };
}
