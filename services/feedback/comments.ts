import {
  commentSchema,
  type Comment,
  type FeedbackTarget,
} from '@clubform/domain/documents/feedback';
import {
  collection,
  deleteDoc,
  doc,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';
import { runOnline } from '../runOnline';

const COMMENT_PAGE_SIZE = 30;

/** Newest first. */
export function getCommentsQuery(teamId: string, target: FeedbackTarget): LiveQuery<Comment[]> {
  return defineListQuery({
    key: `comments/${target.type}/${target.id}`,
    teamId,
    schema: commentSchema,
    pageSize: COMMENT_PAGE_SIZE,
    build: (db) =>
      query(
        collection(db, 'comments'),
        where('team_id', '==', teamId),
        where('target_type', '==', target.type),
        where('target_id', '==', target.id),
        orderBy('created_at', 'desc'),
      ),
  });
}

export function deleteComment(db: Firestore, commentId: string): Promise<void> {
  return runOnline(() => deleteDoc(doc(db, 'comments', commentId)));
}
