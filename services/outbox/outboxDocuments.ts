import { ZERO_FEEDBACK_COUNTS } from '@clubform/domain/documents/feedback';
import { serverTimestamp, type DocumentData } from 'firebase/firestore';
import type { OutboxItem } from './outboxItem';

export function getDocumentPath(item: OutboxItem): string {
  switch (item.kind) {
    case 'post':
      return `posts/${item.id}`;
    case 'comment':
      return `comments/${item.id}`;
    case 'message':
      return `dm_threads/${item.thread_id}/dm_messages/${item.id}`;
  }
}

/** Builds exactly the fields that firestore.rules accepts for a new document. */
export function buildDocument(
  item: OutboxItem,
  userId: string,
  imageKey: string | null,
): DocumentData {
  const common = { id: item.id, body: item.body, created_at: serverTimestamp() };
  switch (item.kind) {
    case 'post':
      return {
        ...common,
        ...ZERO_FEEDBACK_COUNTS,
        team_id: item.team_id,
        author_id: userId,
        video_id: item.video_id,
        practiced_on: item.practiced_on,
        edited_at: null,
        deleted_at: null,
      };
    case 'comment':
      return {
        ...common,
        team_id: item.team_id,
        author_id: userId,
        target_type: item.target_type,
        target_id: item.target_id,
        t_sec: item.t_sec,
      };
    case 'message':
      return {
        ...common,
        thread_id: item.thread_id,
        sender_id: userId,
        image_key: imageKey,
        read_at: null,
      };
  }
}
