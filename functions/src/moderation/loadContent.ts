import {
  dmMessageSchema,
  dmThreadSchema,
  isThreadParticipant,
} from '@clubform/domain/documents/directMessage';
import { commentSchema } from '@clubform/domain/documents/feedback';
import { postSchema } from '@clubform/domain/documents/post';
import type { ContentCopy, ContentReference } from '@clubform/domain/documents/report';
import { videoSchema } from '@clubform/domain/documents/video';
import type { Firestore } from 'firebase-admin/firestore';
import { createNotFoundError, findDocument, requireDocument } from '../core/documents';

export interface ReportableContent {
  teamId: string;
  authorId: string;
  copy: ContentCopy;
  /** The image or playable video that the content shows. */
  media: { key: string; contentType: string } | null;
}

function getVideoMedia(renditionKey: string | undefined): ReportableContent['media'] {
  return renditionKey ? { key: renditionKey, contentType: 'video/mp4' } : null;
}

async function loadPost(db: Firestore, postId: string): Promise<ReportableContent> {
  const post = await requireDocument(db.doc(`posts/${postId}`), postSchema);
  if (post.deleted_at !== null) throw createNotFoundError();
  const { body, video_id, created_at } = post;
  const video = video_id ? await findDocument(db.doc(`videos/${video_id}`), videoSchema) : null;
  return {
    teamId: post.team_id,
    authorId: post.author_id,
    copy: { text: body, video_id, has_image: false, created_at },
    media: getVideoMedia(video?.rendition?.key),
  };
}

async function loadComment(db: Firestore, commentId: string): Promise<ReportableContent> {
  const comment = await requireDocument(db.doc(`comments/${commentId}`), commentSchema);
  return {
    teamId: comment.team_id,
    authorId: comment.author_id,
    copy: { text: comment.body, video_id: null, has_image: false, created_at: comment.created_at },
    media: null,
  };
}

async function loadVideo(db: Firestore, videoId: string): Promise<ReportableContent> {
  const video = await requireDocument(db.doc(`videos/${videoId}`), videoSchema);
  const { movement_label, created_at } = video;
  return {
    teamId: video.team_id,
    authorId: video.owner_id,
    copy: { text: movement_label, video_id: videoId, has_image: false, created_at },
    media: getVideoMedia(video.rendition?.key),
  };
}

async function loadMessage(
  db: Firestore,
  threadId: string,
  messageId: string,
  readerId: string,
): Promise<ReportableContent> {
  const threadReference = db.doc(`dm_threads/${threadId}`);
  const thread = await requireDocument(threadReference, dmThreadSchema);
  if (!isThreadParticipant(thread, readerId)) throw createNotFoundError();
  const { sender_id, body, image_key, created_at } = await requireDocument(
    threadReference.collection('dm_messages').doc(messageId),
    dmMessageSchema,
  );
  return {
    teamId: thread.team_id,
    authorId: sender_id,
    copy: { text: body, video_id: null, has_image: image_key !== null, created_at },
    media: image_key ? { key: image_key, contentType: 'image/jpeg' } : null,
  };
}

/**
 * Throws not_found for deleted content, and for a message in a thread without readerId.
 * The caller checks that readerId is a member of the returned team.
 */
export function loadContent(
  db: Firestore,
  content: ContentReference,
  readerId: string,
): Promise<ReportableContent> {
  switch (content.type) {
    case 'post':
      return loadPost(db, content.id);
    case 'comment':
      return loadComment(db, content.id);
    case 'video':
      return loadVideo(db, content.id);
    case 'message':
      return loadMessage(db, content.threadId, content.id, readerId);
  }
}
