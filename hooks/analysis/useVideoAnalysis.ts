import type { Analysis } from '@clubform/domain/documents/analysis';
import type { Video } from '@clubform/domain/documents/video';
import { getAnalysisQuery } from '@/services/videos/videoQueries';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';

export function hasFinishedAnalysis({ status }: Video): boolean {
  return status === 'analyzed' || status === 'failed';
}

/** Stays "loading" until video's current job has finished and its result has arrived. */
export function useVideoAnalysis(video: Video): QueryResult<Analysis> {
  const query = useLiveQuery(
    hasFinishedAnalysis(video) ? getAnalysisQuery(video.team_id, video.id) : null,
  );
  // The two documents have separate listeners, so the previous job's result can briefly remain.
  const isOutdated = query.status === 'ready' && query.data.score !== video.score;
  return isOutdated
    ? { status: 'loading', refresh: query.refresh, loadMore: query.loadMore }
    : query;
}
