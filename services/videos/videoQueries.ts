import { analysisSchema, type Analysis } from '@clubform/domain/documents/analysis';
import { videoSchema, type Video } from '@clubform/domain/documents/video';
import { compact } from 'es-toolkit';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { defineDocumentQuery } from '../liveQuery/documentQuery';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';
import { defineLookupQuery, type Lookup } from '../liveQuery/lookupQuery';

const VIDEO_PAGE_SIZE = 20;

export interface VideoFilter {
  /** null selects the whole team. */
  ownerId: string | null;
  /** true selects the clips that have no coach comment. */
  needsFeedback: boolean;
}

export function getVideoQuery(teamId: string, videoId: string): LiveQuery<Video> {
  return defineDocumentQuery({ path: `videos/${videoId}`, teamId, schema: videoSchema });
}

/** Listen only once the video is "analyzed" or "failed": the rules deny a missing document. */
export function getAnalysisQuery(teamId: string, videoId: string): LiveQuery<Analysis> {
  return defineDocumentQuery({ path: `analyses/${videoId}`, teamId, schema: analysisSchema });
}

/** Newest first, in pages. */
export function getVideosQuery(teamId: string, filter: VideoFilter): LiveQuery<Video[]> {
  const { ownerId, needsFeedback } = filter;
  return defineListQuery({
    key: `videos?owner=${ownerId}&needsFeedback=${needsFeedback}`,
    teamId,
    schema: videoSchema,
    pageSize: VIDEO_PAGE_SIZE,
    isCached: !needsFeedback,
    build: (db) =>
      query(
        collection(db, 'videos'),
        where('team_id', '==', teamId),
        ...compact([
          ownerId !== null && where('owner_id', '==', ownerId),
          needsFeedback && where('has_coach_comment', '==', false),
        ]),
        orderBy('created_at', 'desc'),
      ),
  });
}

export function getUserVideosQuery(teamId: string, userId: string): LiveQuery<Video[]> {
  return getVideosQuery(teamId, { ownerId: userId, needsFeedback: false });
}

/** For useLookup. A deleted video's entry is []. */
export function getVideoLookupQuery(teamId: string): LiveQuery<Lookup<Video>> {
  return defineLookupQuery({
    key: 'videos-by-id',
    teamId,
    schema: videoSchema,
    field: 'id',
    isCached: true,
    build: (db) => query(collection(db, 'videos'), where('team_id', '==', teamId)),
  });
}
