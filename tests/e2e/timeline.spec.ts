import { MAX_POST_LENGTH } from '@clubform/domain/limits';
import { range } from 'es-toolkit';
import { buildMember, buildVideo } from '../../dev/seed/documentBuilders';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { getPostCard, storePost, storePosts, writePost } from './support/timeline';

test("acceptance 8: another team's post shows Not found", async ({ backend, team, openApp }) => {
  const postId = await storePost(backend.db, team, { body: 'Our new play.' });

  const page = await openApp(team.outsider, `/posts/${postId}`);

  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
  await expect(page.getByText('Our new play.')).toHaveCount(0);
  await inspectScreen(page, 'post-not-found');
});

test('an author publishes, edits and deletes a post', async ({ backend, team, openApp }) => {
  const video = buildVideo({ team_id: team.teamId, owner_id: team.player });
  await backend.db.doc(`videos/${video.id}`).set(video);
  const page = await openApp(team.player);
  const body = page.getByLabel('How did practice go?');
  await expect(page.getByText("No posts yet — share today's practice.")).toBeVisible();
  await inspectScreen(page, 'timeline-empty');

  await test.step('a draft survives a restart', async () => {
    await getButton(page, 'Write a post').click();
    await body.fill('<b>Depth</b> on every rep');
    await getButton(page, 'Attach a clip').click();
    await page.getByRole('dialog').getByText('Squat').click();
    await expect(getButton(page, 'Remove clip')).toBeVisible();
    await page.reload();
    await expect(body).toHaveValue('<b>Depth</b> on every rep');
  });

  await test.step('the post shows its text literally, with its clip', async () => {
    await getButton(page, 'Post').click();
    const card = getPostCard(page, '<b>Depth</b> on every rep');
    await expect(card.getByRole('link', { name: 'Watch Squat' })).toBeVisible();
  });

  await test.step('an edit at the length limit is saved', async () => {
    await getButton(page, "Options for Maya Ortiz's post").click();
    await getButton(page, 'Edit post').click();
    await body.fill('🔥'.repeat(MAX_POST_LENGTH));
    await getButton(page, 'Save changes').click();
    await expect(getPostCard(page, '🔥'.repeat(MAX_POST_LENGTH))).toContainText('Edited');
  });

  await test.step('deletion empties the timeline', async () => {
    await getButton(page, "Options for Maya Ortiz's post").click();
    await getButton(page, 'Delete post').click();
    await inspectScreen(page, 'post-delete');
    await getButton(page, 'Delete').click();
    await expect(page.getByText('Post deleted')).toBeVisible();
    await expect(getButton(page, 'Write a post')).toBeVisible();
  });
});

test("a coach's reaction and comment reach the author live", async ({ backend, team, openApp }) => {
  const postId = await storePost(backend.db, team);
  const playerPage = await openApp(team.player);
  const coachPage = await openApp(team.coach, `/posts/${postId}`);

  await coachPage.getByRole('checkbox', { name: 'Fire, 0' }).click();
  await coachPage.getByLabel('Add a comment').fill('Keep your chest up.');
  await getButton(coachPage, 'Send comment').click();

  await expect(playerPage.getByRole('checkbox', { name: 'Fire, 1' })).not.toBeChecked();
  await expect(coachPage.getByRole('checkbox', { name: 'Fire, 1' })).toBeChecked();
  await getButton(playerPage, '1 comment').click();
  await expect(playerPage.getByRole('listitem')).toContainText(/Coach.*Keep your chest up\./);

  await getButton(coachPage, "Options for Dana Kim's comment").click();
  await getButton(coachPage, 'Delete comment').click();
  await getButton(coachPage, 'Delete').click();

  await expect(playerPage.getByText('No comments yet.')).toBeVisible();
});

test('a new post does not move a reader who has scrolled', async ({ backend, team, openApp }) => {
  await storePosts(backend.db, team, 45);
  const page = await openApp(team.teammate);
  await getPostCard(page, 'Post 1').hover();
  const lastCard = getPostCard(page, 'Post 45');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastCard).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const { y } = await lastCard.boundingBox();

  await storePost(backend.db, team, { body: 'Just in' });

  await expect(getButton(page, 'New posts')).toBeVisible();
  await expect.poll(async () => (await lastCard.boundingBox()).y).toBeCloseTo(y, -1);
  await inspectScreen(page, 'timeline-new-posts');
  await getButton(page, 'New posts').click();
  await expect(getPostCard(page, 'Just in')).toBeInViewport();

  await storePost(backend.db, team, { body: 'Seen from the top' });

  await expect(getPostCard(page, 'Seen from the top')).toBeInViewport({ ratio: 1 });
});

test("a reader's own new post is scrolled into view", async ({ backend, team, openApp }) => {
  await storePosts(backend.db, team, 15);
  const page = await openApp(team.teammate);
  await getPostCard(page, 'Post 1').hover();
  await page.mouse.wheel(0, 1000);
  await expect(getPostCard(page, 'Post 1')).not.toBeInViewport();

  await writePost(page, 'Mine');

  await expect(getPostCard(page, 'Mine')).toBeInViewport({ ratio: 1 });
});

test('a page of posts makes one query for authors and one for videos', async ({
  backend: { db },
  team,
  openApp,
}) => {
  const team_id = team.teamId;
  const authorIds = range(20).map((index) => `author-${index}-${team_id}`);
  const batch = db.batch();
  for (const id of authorIds) {
    batch.set(db.doc(`teams/${team_id}/members/${id}`), buildMember({ team_id, user_id: id }));
    batch.set(db.doc(`videos/${id}`), buildVideo({ id, team_id, owner_id: id }));
  }
  await batch.commit();
  await storePosts(db, team, authorIds.length, (index) => ({
    author_id: authorIds[index],
    video_id: authorIds[index],
  }));
  const page = await openApp(team.teammate, '/account/unsent');
  const queriedCollectionIds = [];
  page.on('request', (request) => {
    const payload = decodeURIComponent(request.postData() ?? '');
    const matches = payload.matchAll(/"collectionId":"(posts|members|videos|reactions|comments)"/g);
    queriedCollectionIds.push(...[...matches].map(([, collectionId]) => collectionId));
  });

  await page.goto('/');
  await getPostCard(page, 'Post 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(getPostCard(page, 'Post 10').getByRole('link')).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(queriedCollectionIds.sort()).toEqual(['members', 'posts', 'videos']);
});
