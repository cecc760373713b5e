import type { Firestore } from 'firebase-admin/firestore';
import { DEMO_TEAM_ID } from './demoTeams';
import { buildMessage, buildThread } from './documentBuilders';
import { getPastTimestamp } from './pastTimes';

const COACH_ID = 'demo-dana';

/** By player id. The last message of each conversation is unread. */
const CONVERSATIONS: Record<string, [sender: 'coach' | 'player', body: string][]> = {
  'demo-maya': [
    ['coach', 'Good work today.'],
    ['player', 'Thanks coach! Should I add weight yet?'],
    ['coach', 'Not yet. One more week of clean reps, then we will look together.'],
  ],
  'demo-jun': [['player', 'Could you look at my jump when you have a minute?']],
};

export async function seedMessages(db: Firestore): Promise<void> {
  const batch = db.batch();
  for (const [playerId, messages] of Object.entries(CONVERSATIONS)) {
    const thread = buildThread({ team_id: DEMO_TEAM_ID, coach_id: COACH_ID, player_id: playerId });
    batch.set(db.doc(`dm_threads/${thread.id}`), thread);
    for (const [index, [sender, body]] of messages.entries()) {
      const created_at = getPastTimestamp(0, 20 - index * 4);
      const message = buildMessage({
        thread_id: thread.id,
        sender_id: sender === 'coach' ? COACH_ID : playerId,
        body,
        created_at,
        read_at: index < messages.length - 1 ? created_at : null,
      });
      batch.set(db.doc(`dm_threads/${thread.id}/dm_messages/${message.id}`), message);
    }
  }
  await batch.commit();
}
