import { videoSchema, type Video } from '@clubform/domain/documents/video';
import {
  collection,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';

const PAGE_SIZE = 12;
const NEWEST_FIRST = [orderBy('practiced_on', 'desc'), orderBy('created_at', 'desc')];

export type ClipScope = 'owner' | 'team';

function queryScoredClips(db: Firestore, video: Video, scope: ClipScope): Query {
  return query(
    collection(db, 'videos'),
    where('team_id', '==', video.team_id),
    where('movement_key', '==', video.movement_key),
    where('status', '==', 'analyzed'),
    ...(scope === 'owner' ? [where('owner_id', '==', video.owner_id)] : []),
  );
}

/** The scored clips of video's movement, including video, by its owner or by the whole team. */
export function getMovementClipsQuery(video: Video, scope: ClipScope): LiveQuery<Video[]> {
  return defineListQuery({
    key: `movement-clips/${scope === 'owner' ? video.owner_id : scope}/${video.movement_key}`,
    teamId: video.team_id,
    schema: videoSchema,
    pageSize: PAGE_SIZE,
    build: (db) => query(queryScoredClips(db, video, scope), ...NEWEST_FIRST),
  });
}

/** The owner's last scored clip of the same movement before video: one item or none. */
export function getPreviousClipQuery(video: Video): LiveQuery<Video[]> {
  // Rounding down keeps video itself out, whose stored timestamp has microseconds.
  const createdAt = Timestamp.fromMillis(Math.floor(video.created_at));
  return defineListQuery({
    key: `previous-clip/${video.id}/${video.movement_key}`,
    teamId: video.team_id,
    schema: videoSchema,
    build: (db) =>
      query(
        queryScoredClips(db, video, 'owner'),
        ...NEWEST_FIRST,
        startAfter(video.practiced_on, createdAt),
        limit(1),
      ),
  });
}

/** The owner's two highest-scoring clips of video's movement. */
export function getTopClipsQuery(video: Video): LiveQuery<Video[]> {
  return defineListQuery({
    key: `top-clips/${video.owner_id}/${video.movement_key}`,
    teamId: video.team_id,
    schema: videoSchema,
    build: (db) => query(queryScoredClips(db, video, 'owner'), orderBy('score', 'desc'), limit(2)),
  });
}
