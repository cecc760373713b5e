import { getThreadId } from '@clubform/domain/documents/directMessage';
import { Timestamp } from 'firebase-admin/firestore';
import { vi } from 'vitest';
import { buildComment, buildPost } from '../../dev/seed/documentBuilders';
import { getContentObjectKey } from '../../functions/src/media/objectKeys';
import { storeFeedbackTargets } from './feedbackTargets';
import { createTeamFixture } from './teamFixture';
import { createTestBackend } from './testBackend';

export const IMAGE_KEY = 'image-key';

/** contents holds a post, comment and video of player, a post of coach, and player's message. */
export async function createModerationFixture(overrides = {}) {
  const backend = createTestBackend(overrides);
  const { db, context, callOperation } = backend;
  const team = await createTeamFixture(db);
  const targets = await storeFeedbackTargets(db, team);
  const team_id = team.teamId;
  const comment = buildComment({ team_id, author_id: team.player, ...targets.video });
  const coachPost = buildPost({ team_id, author_id: team.coach, body: 'Laps for all of you.' });
  const participants = { team_id, coach_id: team.coach, player_id: team.player };
  const threadId = getThreadId(participants);
  await db
    .batch()
    .set(db.doc(`comments/${comment.id}`), comment)
    .set(db.doc(`posts/${coachPost.id}`), coachPost)
    .set(db.doc(`dm_threads/${threadId}`), { id: threadId, ...participants, last_message_at: null })
    .set(db.doc(`dm_threads/${threadId}/dm_messages/message`), {
      id: 'message',
      thread_id: threadId,
      sender_id: team.player,
      body: 'Look at this.',
      image_key: IMAGE_KEY,
      read_at: null,
      created_at: Timestamp.now(),
    })
    .commit();
  await context.storage.write(getContentObjectKey(IMAGE_KEY), Buffer.from('image'), 'image/jpeg');

  const contents = {
    post: { type: 'post', id: targets.post.target_id },
    deletedPost: { type: 'post', id: targets.deletedPost.target_id },
    coachPost: { type: 'post', id: coachPost.id },
    comment: { type: 'comment', id: comment.id },
    video: { type: 'video', id: targets.video.target_id },
    message: { type: 'message', id: 'message', threadId },
  };

  function sendReport(caller, contentName, fields = {}) {
    const input = { content: contents[contentName], reason: 'bullying', note: '', ...fields };
    return callOperation(team[caller] ?? null, 'reportContent', input);
  }

  async function listReports() {
    return (await db.collection('reports').get()).docs.map((report) => report.data());
  }

  async function resolveFirstReport(caller, resolution) {
    const [{ id }] = await listReports();
    return callOperation(team[caller] ?? null, 'resolveReport', { reportId: id, resolution });
  }

  return { ...backend, team, contents, sendReport, listReports, resolveFirstReport };
}

export function createFailingMailer() {
  return { send: vi.fn().mockRejectedValue(new Error('connect ECONNREFUSED')) };
}
