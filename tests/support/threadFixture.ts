import { randomUUID } from 'node:crypto';
import { getThreadId } from '@clubform/domain/documents/directMessage';
import { Timestamp } from 'firebase-admin/firestore';
import { createTeamFixture } from './teamFixture';

/** The team fixture, plus an empty thread between its coach and its player. */
export async function createThreadFixture(db) {
  const team = await createTeamFixture(db);
  const key = { team_id: team.teamId, coach_id: team.coach, player_id: team.player };
  const threadId = getThreadId(key);
  await db.doc(`dm_threads/${threadId}`).set({ ...key, id: threadId, last_message_at: null });

  let lastTimeMs = Date.now() - 60_000;

  /** Stores a message later than all earlier ones, and returns it in parsed form. */
  async function addMessage(senderId, fields = {}) {
    lastTimeMs += 1;
    const message = {
      id: randomUUID(),
      thread_id: threadId,
      sender_id: senderId,
      body: 'Good work today.',
      image_key: null,
      read_at: null,
      created_at: lastTimeMs,
      ...fields,
    };
    await db
      .doc(`dm_threads/${threadId}/dm_messages/${message.id}`)
      .set({ ...message, created_at: Timestamp.fromMillis(message.created_at) });
    return message;
  }

  return { ...team, threadId, addMessage };
}
