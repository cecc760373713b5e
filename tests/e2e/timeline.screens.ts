import { formatCalendarDate } from '@clubform/domain/dates';
import { subDays, subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { buildVideo } from '../../dev/seed/documentBuilders';
import { addPlayerToOtherTeam } from './support/accounts';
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

test('posts that cannot be shown or edited', async ({ backend: { db }, team, openApp }) => {
  await addPlayerToOtherTeam(db, team);
  await db.doc(`users/${team.player}`).update({ blocked_user_ids: [team.teammate] });
  const postId = await storePost(db, team, { author_id: team.teammate });
  const otherTeamPostId = await storePost(db, team, { team_id: team.otherTeamId });

  const page = await openApp(team.player, `/posts/${postId}`);
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await inspectScreen(page, 'post-blocked');

  await page.goto(`/posts/${postId}/edit`);
  await expect(page.getByText('Only its author can edit')).toBeVisible();
  await inspectScreen(page, 'edit-post-not-author');

  await page.goto('/no-such-screen');
  await expect(page.getByText('Not found')).toBeVisible();
  await inspectScreen(page, 'unknown-link');

  await page.goto(`/posts/${otherTeamPostId}`);
  await expect(getButton(page, 'Switch team')).toBeVisible();
  await inspectScreen(page, 'post-other-team');
  await getButton(page, 'Switch team').click();
  await expect(page.getByLabel('Add a comment')).toBeVisible();
});

test('no clips, and a long thread', async ({ backend: { db }, team, openApp }) => {
  const postId = await storePost(db, team);
  await Promise.all(
    range(31).map((index) =>
      storeComment(db, team, postId, {
        author_id: team.teammate,
        body: `Comment ${index + 1}`,
        created_at: subMinutes(new Date(), 31 - index),
      }),
    ),
  );
  const page = await openApp(team.player, '/posts/new');
  await getButton(page, 'Attach a clip').click();
  await expect(page.getByText('No clips yet')).toBeVisible();
  await inspectScreen(page, 'clip-picker-empty');

  await page.goto(`/posts/${postId}`);
  await expect(getButton(page, 'Show earlier comments')).toBeVisible();
  await inspectScreen(page, 'post-detail-paged');
});
