import { formatCalendarDate } from '@clubform/domain/dates';
import { getThreadId } from '@clubform/domain/documents/directMessage';
import { subDays, subMinutes } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import { buildVideo } from '../../dev/seed/documentBuilders';
import { reportContent } from '../../functions/src/moderation/reportContent';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import {
  getPostCard,
  restartOffline,
  storeComment,
  storePost,
  storeReaction,
} from './support/timeline';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Wellington';

function updateMember(db, team, userId, fields) {
  return db.doc(`teams/${team.teamId}/members/${userId}`).update(fields);
}

test('timeline, post and new post', async ({ backend: { db }, team, openApp, addVideo }) => {
  await updateMember(db, team, team.player, { position: 'Guard' });
  await storePost(db, team, {
    author_id: team.coach,
    body: 'Great energy in the shooting drill. Film five free throws from the side before Thursday.',
    practiced_on: formatCalendarDate(subDays(new Date(), 1)),
  });
  const video_id = await addVideo();
  const body = 'Finally hitting depth on every rep. Chest is next.';
  const postId = await storePost(db, team, { body, video_id });
  await storeReaction(db, team, postId, team.player, 'fire');
  await storeReaction(db, team, postId, team.coach, 'fire');
  await storeReaction(db, team, postId, team.coach, 'muscle');
  await storeReaction(db, team, postId, team.teammate, 'clap');
  await storeComment(db, team, postId, {
    author_id: team.teammate,
    body: 'That last rep was clean!',
  });
  await storeComment(db, team, postId, {
    author_id: team.coach,
    body: 'Big step up from last week. Look at the wall, not the floor, and your chest will follow.',
  });

  const page = await openApp(team.player);
  await expect(getButton(page, '2 comments')).toBeVisible();
  await expect(page.getByRole('link', { name: /Watch/ }).locator('img').first()).toBeVisible();
  await inspectScreen(page, 'timeline');

  await page.getByText(body).click();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await inspectScreen(page, 'post-detail');

  await page.goto('/posts/new');
  await getButton(page, 'Post').click();
  await expect(page.getByText('Write something about practice.')).toBeVisible();
  await inspectScreen(page, 'new-post-empty');
  await page.getByLabel('How did practice go?').fill('Knees stayed out on all five reps.');
  await getButton(page, 'Attach a clip').click();
  await expect(page.getByRole('dialog').locator('img').first()).toBeVisible();
  await inspectScreen(page, 'new-post-clip-picker');

  await page.goto(`/posts/new?videoId=${video_id}`);
  await expect(getButton(page, 'Remove clip')).toBeVisible();
  await inspectScreen(page, 'new-post-draft');

  await page.goto(`/posts/${postId}/edit`);
  await page
    .getByLabel('How did practice go?')
    .fill('今日はスクワットを練習しました。'.repeat(126));
  await getButton(page, 'Save changes').click();
  await inspectScreen(page, 'edit-post-too-long');
});

test('long names, Japanese and a deleted video', async ({ backend: { db }, team, openApp }) => {
  await updateMember(db, team, team.coach, { display_name: LONG_NAME, position: LONG_NAME });
  await updateMember(db, team, team.teammate, { display_name: '田中 純一郎' });
  await storePost(db, team, { author_id: team.removed, video_id: 'deleted-video' });
  const postId = await storePost(db, team, {
    author_id: team.coach,
    body: '今日はスクワットを練習しました。膝が内側に入らないように、明日も意識して続けましょう🔥',
    edited_at: Timestamp.now(),
    reaction_counts: { fire: 128, like: 46, clap: 31, muscle: 12 },
    comment_count: 104,
  });
  const page = await openApp(team.player);
  await expect(page.getByText('Former member')).toBeVisible();
  await inspectScreen(page, 'timeline-long-text');

  const created_at = subMinutes(new Date(), 5);
  await storeComment(db, team, postId, { author_id: team.teammate, body: 'はい!', created_at });
  await storeComment(db, team, postId, { author_id: team.coach, body: 'a'.repeat(90) });
  await getButton(page, '2 comments').click();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await expect(page.getByText('田中 純一郎')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByLabel('Add a comment').fill('See you tomorrow!');
  await getButton(page, 'Send comment').click();
  await expect(page.getByText('Pending')).toBeVisible();
  await inspectScreen(page, 'post-detail-pending');
});

test('a rejected post', async ({ backend: { db }, team, openApp }) => {
  const video = buildVideo({ team_id: team.teamId, owner_id: team.player });
  await db.doc(`videos/${video.id}`).set(video);
  const page = await openApp(team.player);
  await getButton(page, 'Write a post').click();
  await getButton(page, 'Attach a clip').click();
  await page.getByRole('dialog').getByText('Squat').click();
  await page.getByLabel('How did practice go?').fill('Best set so far.');
  await page.context().setOffline(true);
  await getButton(page, 'Post').click();
  await expect(page.getByText('Pending')).toBeVisible();
  // The rules refuse a post with another member's video.
  await db.doc(`videos/${video.id}`).update({ owner_id: team.teammate });
  await page.context().setOffline(false);

  await expect(getButton(getPostCard(page, 'Best set so far.'), 'Retry')).toBeVisible();
  await inspectScreen(page, 'timeline-rejected');
});

test('the timeline without a cached page', async ({ team, openApp }) => {
  const page = await openApp(team.player, '/account/unsent');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/members/')),
  );
  await page.route(/Listen\/channel/, () => {});
  await page.goto('/');
  await expect(getButton(page, 'New post')).toBeVisible();
  await inspectScreen(page, 'timeline-loading');

  await restartOffline(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await inspectScreen(page, 'timeline-offline-uncached');
});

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
