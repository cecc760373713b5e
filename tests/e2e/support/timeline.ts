import { getReactionId } from '@clubform/domain/documents/feedback';
import { subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { DEV_PORTS } from '../../../dev/addresses';
import { buildComment, buildPost } from '../../../dev/seed/documentBuilders';
import { getButton } from './controls';

const BACKEND_PORTS = [DEV_PORTS.auth, DEV_PORTS.firestore, DEV_PORTS.functions, DEV_PORTS.media];

export async function storePost(db, team, fields = {}) {
  const post = buildPost({ team_id: team.teamId, author_id: team.player, ...fields });
  await db.doc(`posts/${post.id}`).set(post);
  return post.id;
}

/** Stores "Post 1" (the newest) to "Post <count>". getFields(index) adds to each post. */
export function storePosts(db, team, count, getFields = () => ({})) {
  return Promise.all(
    range(count).map((index) =>
      storePost(db, team, {
        body: `Post ${index + 1}`,
        created_at: subMinutes(new Date(), index + 1),
        ...getFields(index),
      }),
    ),
  );
}

export async function storeComment(db, team, postId, fields) {
  const target = { target_type: 'post', target_id: postId };
  const comment = buildComment({ team_id: team.teamId, ...target, ...fields });
  await db.doc(`comments/${comment.id}`).set(comment);
}

export async function storeReaction(db, team, postId, user_id, kind) {
  const reaction = { team_id: team.teamId, target_type: 'post', target_id: postId, user_id, kind };
  await db.doc(`reactions/${getReactionId(reaction)}`).set(reaction);
}

export async function listPostBodies(db, team) {
  const posts = await db.collection('posts').where('team_id', '==', team.teamId).get();
  return posts.docs
    .sort((first, second) => first.get('created_at') - second.get('created_at'))
    .map((post) => post.get('body'));
}

export function getPostCard(page, text) {
  return page.getByRole('article').filter({ has: page.getByText(text, { exact: true }) });
}

export async function writePost(page, body) {
  await getButton(page, 'New post').click();
  await page.getByLabel('How did practice go?').fill(body);
  await getButton(page, 'Post').click();
}

export function isBackendUrl(url) {
  return BACKEND_PORTS.includes(Number(url.port));
}

/** Restarts the app with no network, except for the preview's own bundle. Returns reconnect(). */
export async function restartOffline(page) {
  await page.route(isBackendUrl, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { configurable: true, value: false }),
  );
  await page.context().setOffline(false);
  await page.reload();
  return async () => {
    await page.unrouteAll();
    await page.evaluate(() => {
      Object.defineProperty(navigator, 'onLine', { value: true });
      window.dispatchEvent(new Event('online'));
    });
  };
}
