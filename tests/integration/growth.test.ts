import { expect, it } from 'vitest';
import { buildPracticeLog, buildVideo } from '../../dev/seed/documentBuilders';
import { summarizeDay } from '../../functions/src/growth/summarizeDay';
import { createTestBackend } from '../support/testBackend';

const DAY = { teamId: 'team', userId: 'player', date: '2026-12-31' };

function createGrowthFixture() {
  const { db } = createTestBackend();
  const fields = { team_id: DAY.teamId, practiced_on: DAY.date };

  async function storeDocument(collectionId, document) {
    const reference = db.doc(`${collectionId}/${document.id}`);
    await reference.set(document);
    return reference;
  }

  return {
    addLog: (overrides) =>
      storeDocument(
        'practice_logs',
        buildPracticeLog({ ...fields, user_id: DAY.userId, ...overrides }),
      ),
    addVideo: (overrides) =>
      storeDocument('videos', buildVideo({ ...fields, owner_id: DAY.userId, ...overrides })),
    async summarize(date = DAY.date) {
      await summarizeDay(db, { ...DAY, date });
      return (await db.doc('practice_summaries/team_player_2026').get()).get('days');
    },
  };
}

it('sums the minutes of one date', async () => {
  const { addLog, summarize } = createGrowthFixture();
  await addLog({ minutes: 30 });
  await addLog({ minutes: 45 });

  expect(await summarize()).toEqual({ [DAY.date]: { minutes: 75, videos: [] } });
});

it('counts a date with only a video as a practice day', async () => {
  const { addVideo, summarize } = createGrowthFixture();
  await addVideo({ status: 'analyzed', score: 82 });

  expect(await summarize()).toMatchObject({ [DAY.date]: { minutes: 0, videos: [{ score: 82 }] } });
});

it('ignores a video that is still uploading', async () => {
  const { addVideo, summarize } = createGrowthFixture();
  await addVideo({ status: 'uploading' });

  expect(await summarize()).toBeUndefined();
});

it('ignores the logs of another team and another user', async () => {
  const { addLog, summarize } = createGrowthFixture();
  await addLog({ team_id: 'other-team' });
  await addLog({ user_id: 'teammate' });

  expect(await summarize()).toBeUndefined();
});

it('deletes the summary with its last log', async () => {
  const { addLog, summarize } = createGrowthFixture();
  const log = await addLog();
  await summarize();
  await log.delete();

  expect(await summarize()).toBeUndefined();
});

it('keeps both dates when their events are handled concurrently', async () => {
  const { addLog, summarize } = createGrowthFixture();
  await addLog();
  await addLog({ practiced_on: '2026-12-30' });

  await Promise.all([summarize(), summarize('2026-12-30')]);

  expect(Object.keys(await summarize()).sort()).toEqual(['2026-12-30', DAY.date]);
});
