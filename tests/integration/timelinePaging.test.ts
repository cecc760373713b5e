import { chunk, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildPost } from '../../dev/seed/documentBuilders';
import { getTimelineQuery, TIMELINE_PAGE_SIZE } from '../../services/timeline/postQueries';
import { createRulesEnvironment } from '../support/rulesEnvironment';
import { createTeamFixture } from '../support/teamFixture';

const WRITE_BATCH_SIZE = 500;
const WAIT_OPTIONS = { timeout: 60_000 };
const { adminDb, getClientDb } = await createRulesEnvironment();

/** A post's body is its index; a higher index is newer. */
async function storePosts(team, indexes, fields = {}) {
  for (const batchIndexes of chunk(indexes, WRITE_BATCH_SIZE)) {
    const batch = adminDb.batch();
    for (const index of batchIndexes) {
      const post = buildPost({
        team_id: team.teamId,
        author_id: team.player,
        body: String(index),
        created_at: Timestamp.fromMillis(index * 1000),
        ...fields,
      });
      batch.set(adminDb.doc(`posts/${post.id}`), post);
    }
    await batch.commit();
  }
}

/** Runs the app's timeline query as a teammate, and resolves at its first page. */
async function openTimeline(team) {
  let posts;
  const subscription = getTimelineQuery(team.teamId).subscribe(getClientDb(team.teammate), {
    onData: (update) => (posts = update(posts)),
    onUnreachable: vi.fn(),
    onError: expect.unreachable,
  });
  onTestFinished(subscription.unsubscribe);
  await vi.waitUntil(() => posts, WAIT_OPTIONS);
  return { getIndexes: () => posts.map(({ body }) => Number(body)), ...subscription };
}

describe('the timeline query', () => {
  it.each([50, 5000])('reads one page of the newest posts from a team with %i', async (count) => {
    const team = await createTeamFixture(adminDb);
    await storePosts(team, range(count));

    const timeline = await openTimeline(team);

    expect(timeline.getIndexes()).toEqual(range(count - TIMELINE_PAGE_SIZE, count).reverse());
  });

  it('leaves deleted posts out of the page', async () => {
    const team = await createTeamFixture(adminDb);
    await storePosts(team, [0]);
    await storePosts(team, range(1, TIMELINE_PAGE_SIZE + 1), { deleted_at: Timestamp.now() });

    const timeline = await openTimeline(team);

    expect(timeline.getIndexes()).toEqual([0]);
  });

  it('loses and repeats no post when one is published after the second page loads', async () => {
    const team = await createTeamFixture(adminDb);
    await storePosts(team, range(30));
    const timeline = await openTimeline(team);

    timeline.loadMore();
    await storePosts(team, [30]);

    await expect.poll(timeline.getIndexes, WAIT_OPTIONS).toEqual(range(31).reverse());
  });
});
