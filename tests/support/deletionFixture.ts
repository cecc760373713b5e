import { randomUUID } from 'node:crypto';
import { getThreadId } from '@clubform/domain/documents/directMessage';
import { getReactionId } from '@clubform/domain/documents/feedback';
import { Timestamp } from 'firebase-admin/firestore';
import {
  buildComment,
  buildPost,
  buildPracticeLog,
  buildVideo,
} from '../../dev/seed/documentBuilders';
import { getContentObjectKey, getPartObjectKey } from '../../functions/src/media/objectKeys';
import { recountFeedback } from '../../functions/src/timeline/recountFeedback';
import { FIRESTORE_EMULATOR_URL } from './emulators';

/** Stores a media record and one object: the content, or the first part of an unfinished upload. */
export async function storeMediaFile({ db, storage }, fields) {
  const key = randomUUID();
  const record = { key, team_id: null, thread_id: null, status: 'ready', ...fields };
  await db.doc(`media/${key}`).set(record);
  const objectKey = record.status === 'ready' ? getContentObjectKey(key) : getPartObjectKey(key, 0);
  await storage.write(objectKey, Buffer.from('bytes'), 'application/octet-stream');
  return key;
}

async function storeVideo(context, team_id, owner_id) {
  const storeFile = (kind) => storeMediaFile(context, { kind, team_id, owner_id });
  const video = buildVideo({
    team_id,
    owner_id,
    storage_key: await storeFile('video'),
    thumb_key: await storeFile('thumbnail'),
    status: 'failed',
  });
  await context.db.doc(`videos/${video.id}`).set(video);
  await context.db.doc(`analyses/${video.id}`).set({
    id: video.id,
    video_id: video.id,
    team_id,
    owner_id,
    model: 'test',
    keypoints_key: await storeFile('keypoints'),
    detected_people: null,
    error: 'No athlete was found.',
    error_code: 'no_athlete',
    tip: 'Film from the side.',
    score: null,
    created_at: Timestamp.now(),
  });
  return video.id;
}

/** Stores one document of every kind that a member creates alone. Returns the feedback targets. */
export async function storeMemberContent(context, team_id, user_id) {
  const { db } = context;
  const videoId = await storeVideo(context, team_id, user_id);
  const post = buildPost({ team_id, author_id: user_id, video_id: videoId });
  const log = buildPracticeLog({ team_id, user_id });
  await Promise.all([
    db.doc(`posts/${post.id}`).set(post),
    db.doc(`practice_logs/${log.id}`).set(log),
    db.collection('practice_summaries').add({ team_id, user_id }),
    db.collection('coach_sessions').add({ team_id, user_id, analysis_id: videoId }),
    db.collection('coach_messages').add({ team_id, user_id, analysis_id: videoId }),
    storeMediaFile(context, { kind: 'video', team_id, owner_id: user_id, status: 'uploading' }),
  ]);
  return [
    { team_id, target_type: 'post', target_id: post.id },
    { team_id, target_type: 'video', target_id: videoId },
  ];
}

/** Stores a comment, a reaction and their notification from actorId on each target. */
export async function storeFeedback(context, targets, actorId, ownerId) {
  const { db } = context;
  for (const target of targets) {
    const comment = buildComment({ ...target, author_id: actorId });
    const reaction = { ...target, user_id: actorId, kind: 'fire' };
    await Promise.all([
      db.doc(`comments/${comment.id}`).set(comment),
      db.doc(`reactions/${getReactionId(reaction)}`).set(reaction),
      db.collection('notifications').add({ ...target, user_id: ownerId, actor_id: actorId }),
    ]);
    await recountFeedback(context, target.target_type, target.target_id);
  }
}

/** Stores a thread with an image from each participant. */
export async function storeThread(context, team_id, coach_id, player_id) {
  const thread_id = getThreadId({ team_id, coach_id, player_id });
  const reference = context.db.doc(`dm_threads/${thread_id}`);
  await reference.set({ id: thread_id, team_id, coach_id, player_id, last_message_at: null });
  for (const sender_id of [coach_id, player_id]) {
    const media = { kind: 'message_image', team_id, thread_id, owner_id: sender_id };
    const image_key = await storeMediaFile(context, media);
    await reference.collection('dm_messages').add({ thread_id, sender_id, image_key });
  }
}

/** A query without a collection, which only the REST API offers, also finds orphaned subcollections. */
async function listAllDocumentPaths(db) {
  const rootName = `projects/${db.projectId}/databases/(default)/documents`;
  const response = await fetch(`${FIRESTORE_EMULATOR_URL}/v1/${rootName}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const results = await response.json();
  return results.flatMap(({ document }) => document?.name.slice(rootName.length + 1) ?? []);
}

/** Every document of every collection by path, and the key of every stored object. */
export async function scanStoredData({ db, storage }) {
  const paths = await listAllDocumentPaths(db);
  const snapshots = await db.getAll(...paths.map((path) => db.doc(path)));
  return {
    documents: Object.fromEntries(
      snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]),
    ),
    objectKeys: (await storage.list('')).map(({ key }) => key).sort(),
  };
}
