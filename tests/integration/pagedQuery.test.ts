import { range } from 'es-toolkit';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { defineListQuery } from '@/services/liveQuery/listQuery';
import { createRulesEnvironment } from '../support/rulesEnvironment';
import { createTeamFixture } from '../support/teamFixture';

const { adminDb, getClientDb } = await createRulesEnvironment();
const POLL_OPTIONS = { timeout: 30_000 };

/** Lists the ranks 5 to 1 in pages of two, with the first two pages open. */
async function openTwoPages() {
  const { teamId, player } = await createTeamFixture(adminDb);
  const getReference = (rank) => adminDb.doc(`posts/${teamId}-${rank}`);
  const addPost = (rank) => getReference(rank).set({ team_id: teamId, rank });
  await Promise.all(range(1, 6).map(addPost));

  const result = {};
  const subscription = defineListQuery({
    schema: z.object({ rank: z.number() }).transform(({ rank }) => rank),
    pageSize: 2,
    build: (db) =>
      query(collection(db, 'posts'), where('team_id', '==', teamId), orderBy('rank', 'desc')),
  }).subscribe(getClientDb(player), {
    onData: (update, hasMore) => Object.assign(result, { ranks: update(), hasMore }),
    onError: (error) => Object.assign(result, { error }),
    onUnreachable: () => {},
  });
  onTestFinished(subscription.unsubscribe);

  const expectResult = (expected) => expect.poll(() => result, POLL_OPTIONS).toEqual(expected);
  await expectResult({ ranks: [5, 4], hasMore: true });
  subscription.loadMore();
  await expectResult({ ranks: [5, 4, 3, 2], hasMore: true });
  return { subscription, addPost, getReference, expectResult };
}

it('reports the end after a short page', async () => {
  const { subscription, expectResult } = await openTwoPages();

  subscription.loadMore();

  await expectResult({ ranks: [5, 4, 3, 2, 1], hasMore: false });
});

it('loses no item when a new one enters the first page', async () => {
  const { addPost, expectResult } = await openTwoPages();

  await addPost(6);

  await expectResult({ ranks: [6, 5, 4, 3, 2], hasMore: true });
});

it('repeats no item when one leaves the first page', async () => {
  const { getReference, expectResult } = await openTwoPages();

  await getReference(5).delete();

  await expectResult({ ranks: [4, 3, 2], hasMore: true });
});
