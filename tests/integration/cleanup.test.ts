import { addDays, addHours, addMinutes } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';
import { cleanUpMedia } from '../../functions/src/cleanup/cleanUpMedia';
import { runCleanup } from '../../functions/src/cleanup/runCleanup';
import { finishJob } from '../../functions/src/videos/finishJob';
import { createFailedResult } from '../../functions/src/videos/jobResult';
import { claimJob } from '../../functions/src/videos/jobState';
import { runCleanupAt } from '../support/runCleanupAt';
import { createUploadFixture } from '../support/uploadFixture';

describe('a stalled job', () => {
  async function createStalledJob() {
    const fixture = await createUploadFixture();
    const videoId = await fixture.uploadVideo();
    const job = fixture.tasks[0].payload;
    await claimJob(fixture.db, job);
    return { ...fixture, videoId, job };
  }

  it.each([
    [4, 'analyzing'],
    [6, 'failed'],
  ])('has, after %i minutes, status %s', async (minutes, expectedStatus) => {
    const fixture = await createStalledJob();

    await runCleanupAt(fixture, addMinutes(new Date(), minutes));

    expect((await fixture.getData(`videos/${fixture.videoId}`)).status).toBe(expectedStatus);
  });

  it('keeps its timeout when the worker reports late', async () => {
    const fixture = await createStalledJob();
    await runCleanupAt(fixture, addMinutes(new Date(), 6));

    await finishJob(fixture.context, fixture.job, createFailedResult('internal'));

    expect((await fixture.getData(`analyses/${fixture.videoId}`)).error_code).toBe('timeout');
  });
});

describe('a queued job', () => {
  it('is enqueued after the task queue was down', async () => {
    const fixture = await createUploadFixture();
    vi.spyOn(fixture.context.taskQueue, 'enqueue').mockRejectedValueOnce(
      new Error('queue is down'),
    );
    const videoId = await fixture.uploadVideo();

    await runCleanupAt(fixture, addMinutes(new Date(), 6));

    expect(fixture.tasks).toMatchObject([{ name: 'analyzeVideo', payload: { videoId } }]);
  });

  it('never times out while it waits', async () => {
    const fixture = await createUploadFixture();
    const videoId = await fixture.uploadVideo();

    await runCleanupAt(fixture, addDays(new Date(), 2));

    expect((await fixture.getData(`videos/${videoId}`)).status).toBe('uploaded');
  });
});

describe('an unfinished upload', () => {
  it.each([
    [23, 1],
    [25, 0],
  ])('has, after %i hours, %i row and part', async (hours, expectedCount) => {
    const fixture = await createUploadFixture();
    const { uploadUrl } = await fixture.startVideo();
    await fixture.putPart(uploadUrl, 0, Buffer.from('clip'));

    await runCleanupAt(fixture, addHours(new Date(), hours));

    expect(await fixture.listData('videos')).toHaveLength(expectedCount);
    expect(await fixture.listObjectKeys()).toHaveLength(expectedCount);
  });

  it('is removed when it was completed but never confirmed', async () => {
    const fixture = await createUploadFixture();
    const { key, uploadUrl } = await fixture.startVideo();
    await fixture.putPart(uploadUrl, 0, Buffer.from('clip'));
    await fixture.callAs('player', 'completeUpload', { key });

    await runCleanupAt(fixture, addHours(new Date(), 25));

    expect(await fixture.listData('videos')).toEqual([]);
  });
});

describe('an image', () => {
  it.each(['avatar', 'message_image'])('of kind %s is removed when unreferenced', async (kind) => {
    const fixture = await createUploadFixture();
    await fixture.uploadImage(kind);

    await runCleanupAt(fixture, addDays(new Date(), 8));

    expect(await fixture.listObjectKeys()).toEqual([]);
  });

  it('is kept when it was completed after the cleanup job selected it', async () => {
    const fixture = await createUploadFixture();
    const { key } = await fixture.uploadImage('message_image');

    await cleanUpMedia(fixture.context, key);

    expect(await fixture.listObjectKeys()).toHaveLength(1);
  });

  it('is kept while a message shows it', async () => {
    const fixture = await createUploadFixture();
    const { key } = await fixture.uploadImage('message_image');
    await fixture.team.addMessage(fixture.team.player, { image_key: key });

    await runCleanupAt(fixture, addDays(new Date(), 8));

    expect(await fixture.listObjectKeys()).toHaveLength(1);
  });

  it('is kept while it is the avatar, and removed after its replacement', async () => {
    const fixture = await createUploadFixture();
    const user = fixture.db.doc(`users/${fixture.team.player}`);
    await user.update({ avatar_key: (await fixture.uploadImage('avatar')).key });

    await runCleanupAt(fixture, addDays(new Date(), 8));
    expect(await fixture.listObjectKeys()).toHaveLength(1);

    await user.update({ avatar_key: null });
    await runCleanupAt(fixture, addDays(new Date(), 40));
    expect(await fixture.listObjectKeys()).toEqual([]);
  });
});

describe('a video deleted while storage was down', () => {
  it('loses its objects once storage is back', async () => {
    const fixture = await createUploadFixture();
    const videoId = await fixture.uploadVideo();
    vi.spyOn(fixture.context.storage, 'delete').mockRejectedValueOnce(new Error('storage is down'));
    await fixture.callAs('player', 'deleteVideo', { videoId });

    await runCleanup(fixture.context);

    expect([await fixture.listObjectKeys(), await fixture.listData('video_deletions')]).toEqual([
      [],
      [],
    ]);
  });
});
