import { postSchema, type Post } from '@clubform/domain/documents/post';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { defineDocumentQuery } from '../liveQuery/documentQuery';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';

export const TIMELINE_PAGE_SIZE = 20;

export function getTimelineQuery(teamId: string): LiveQuery<Post[]> {
  return defineListQuery({
    key: 'timeline',
    teamId,
    schema: postSchema,
    pageSize: TIMELINE_PAGE_SIZE,
    isCached: true,
    build: (db) =>
      query(
        collection(db, 'posts'),
        where('team_id', '==', teamId),
        where('deleted_at', '==', null),
        orderBy('created_at', 'desc'),
      ),
  });
}

export function getPostQuery(teamId: string, postId: string): LiveQuery<Post> {
  return defineDocumentQuery({ path: `posts/${postId}`, teamId, schema: postSchema });
}
