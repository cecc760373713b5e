import { FieldValue } from 'firebase-admin/firestore';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import {
  getPostCard,
  listPostBodies,
  restartOffline,
  storePost,
  writePost,
} from './support/timeline';

/** Opens player's timeline, which holds one post by teammate, and turns the network off. */
async function openTimelineOffline(db, team, openApp) {
  await storePost(db, team, { author_id: team.teammate, body: 'From Jun' });
  const page = await openApp(team.player);
  await expect(getPostCard(page, 'From Jun')).toContainText('Jun Tanaka');
  await page.context().setOffline(true);
  return page;
}

test('acceptance 12: an offline post is pending, then publishes', async ({
  backend: { db },
  team,
  openApp,
}) => {
  const page = await openTimelineOffline(db, team, openApp);

  await writePost(page, 'Written on the bus');

  const card = getPostCard(page, 'Written on the bus');
  await expect(card).toContainText('Pending');
  await expect(card).toBeInViewport({ ratio: 1 });
  await inspectScreen(page, 'timeline-offline-pending');

  await page.context().setOffline(false);

  await expect(getButton(card, '0 comments')).toBeVisible();
  expect(await listPostBodies(db, team)).toEqual(['From Jun', 'Written on the bus']);
});

test('a cold start with no network shows cached and pending posts, and sends each once', async ({
  backend: { db },
  team,
  openApp,
}) => {
  const page = await openTimelineOffline(db, team, openApp);
  await writePost(page, 'First');
  await writePost(page, 'Second');
  await expect(getPostCard(page, 'Second')).toContainText('Pending');

  const reconnect = await restartOffline(page);

  await expect(getPostCard(page, 'From Jun')).toContainText('Jun Tanaka');
  await expect(page.getByText('Pending')).toHaveCount(2);

  await reconnect();

  await expect(page.getByText('Pending')).toHaveCount(0);
  expect(await listPostBodies(db, team)).toEqual(['From Jun', 'First', 'Second']);
});

test('a member removed with a pending post keeps its text, and it is not published', async ({
  backend: { db },
  team,
  openApp,
}) => {
  const page = await openTimelineOffline(db, team, openApp);
  await writePost(page, 'Too late');
  await expect(getPostCard(page, 'Too late')).toContainText('Pending');
  await db
    .batch()
    .delete(db.doc(`teams/${team.teamId}/members/${team.player}`))
    .update(db.doc(`users/${team.player}`), { team_ids: FieldValue.arrayRemove(team.teamId) })
    .commit();

  await page.context().setOffline(false);
  await page.getByRole('button', { name: /Unsent/ }).click();

  await expect(page.getByText("You're no longer in this team.")).toBeVisible();
  await expect(page.getByText('Too late')).toBeVisible();
  expect(await listPostBodies(db, team)).toEqual(['From Jun']);
});
