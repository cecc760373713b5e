import type { ScoredAnalysis } from '@clubform/domain/documents/analysis';
import type { FeedbackTarget } from '@clubform/domain/documents/feedback';
import type { ScrubberMarker } from '@/components/player/ScrubberMarkers';
import { useComments } from '@/hooks/feedback/useComments';

function createMarkers(
  kind: ScrubberMarker['kind'],
  items: { t_sec: number | null }[] = [],
): ScrubberMarker[] {
  return items.flatMap(({ t_sec }) => (t_sec === null ? [] : { kind, timeSec: t_sec }));
}

/** Where markers share a time, the later kind in this list is drawn on top. */
export function useScrubberMarkers(
  target: FeedbackTarget,
  analysis: ScoredAnalysis | null,
): ScrubberMarker[] {
  const { comments } = useComments(target);
  return [
    ...createMarkers('strength', analysis?.strengths),
    ...createMarkers('comment', comments),
    ...createMarkers('improvement', analysis?.improvements),
  ];
}
