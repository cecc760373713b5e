import { getThreadId } from '@clubform/domain/documents/directMessage';
import { Timestamp } from 'firebase-admin/firestore';
import { reportContent } from '../../functions/src/moderation/reportContent';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { storePost } from './support/timeline';

test('open reports', async ({ backend, team, openApp }) => {
  const { db } = backend;
  const participants = { team_id: team.teamId, coach_id: team.secondCoach, player_id: team.player };
  const threadId = getThreadId(participants);
  await db
    .doc(`dm_threads/${threadId}`)
    .set({ id: threadId, ...participants, last_message_at: null });
  await db.doc(`dm_threads/${threadId}/dm_messages/message`).set({
    id: 'message',
    thread_id: threadId,
    sender_id: team.secondCoach,
    body: "Don't mention this to your parents.",
    image_key: 'photo',
    read_at: null,
    created_at: Timestamp.now(),
  });
  const postId = await storePost(db, team, { body: 'Free shoes, click here!', video_id: 'clip' });
  await reportContent(
    backend,
    { userId: team.teammate },
    { content: { type: 'post', id: postId }, reason: 'spam', note: '' },
  );
  await reportContent(
    backend,
    { userId: team.player },
    {
      content: { type: 'message', id: 'message', threadId },
      reason: 'safety',
      note: 'It felt wrong.',
    },
  );

  const page = await openApp(team.coach, '/team/reports');
  await expect(page.getByRole('article')).toHaveCount(2);
  await inspectScreen(page, 'reports');
});
