import { readFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { analysisSchema } from '@clubform/domain/documents/analysis';
import { keypointFileSchema } from '@clubform/domain/keypoints';
import { describe, expect, it, vi } from 'vitest';
import { renderClip } from '../../dev/athlete/renderClip';
import { ensurePoseModels } from '../../functions/scripts/ensurePoseModels';
import { runDeletion } from '../../functions/src/accounts/deletion/runDeletion';
import { runAnalysisJob } from '../../functions/src/videos/runAnalysisJob';
import { createUploadFixture } from '../support/uploadFixture';

const SMALL_CLIP = { durationSec: 3, shortSidePx: 360, fps: 15 };
const squatClip = await readFile(await renderClip(SMALL_CLIP));
// Too short to score, but it yields every derived file, at a fraction of the inference time.
const shortClip = await readFile(await renderClip({ ...SMALL_CLIP, durationSec: 1, fps: 5 }));
const emptyClip = await readFile(
  await renderClip({ ...SMALL_CLIP, durationSec: 1, isEmptyGym: true }),
);
await ensurePoseModels();

async function createJobFixture(bytes = squatClip, videoFields = {}) {
  const fixture = await createUploadFixture();
  const videoId = await fixture.uploadVideo(bytes, videoFields);
  return {
    ...fixture,
    videoId,
    runJob: (timeoutMs) => runAnalysisJob(fixture.context, fixture.tasks.at(-1).payload, timeoutMs),
    getVideo: () => fixture.getData(`videos/${videoId}`),
    getAnalysis: () => fixture.getData(`analyses/${videoId}`),
  };
}

/** Runs action before the job writes an object of contentType. */
function interceptWrite({ context }, contentType, action) {
  const { write } = context.storage;
  context.storage.write = async (key, body, type) => {
    if (type === contentType) await action();
    await write(key, body, type);
  };
}

describe('a clip of the labelled movement', () => {
  it('passes through uploaded, analyzing and analyzed', async () => {
    const fixture = await createJobFixture();
    const statuses = [];
    const recordStatus = async () => statuses.push((await fixture.getVideo()).status);
    interceptWrite(fixture, 'video/mp4', recordStatus);

    await recordStatus();
    await fixture.runJob();
    await recordStatus();

    expect(statuses).toEqual(['uploaded', 'analyzing', 'analyzed']);
  });

  it('gets a score and one keypoint entry per rendition frame', async () => {
    const { context, runJob, getVideo, getAnalysis } = await createJobFixture();

    await runJob();

    const [video, analysis] = [await getVideo(), analysisSchema.parse(await getAnalysis())];
    const file = await json(await context.storage.read(`${analysis.keypoints_key}/content`));
    expect(video).toMatchObject({ status: 'analyzed', score: analysis.score, duration_s: 3 });
    expect(keypointFileSchema.parse(file).frames).toHaveLength(video.rendition.frame_count);
  });

  it('is playable by teammates before the analysis ends', async () => {
    const fixture = await createJobFixture(shortClip);
    let urlCount = 0;
    interceptWrite(fixture, 'application/json', async () => {
      const { rendition, thumb_key } = await fixture.getVideo();
      const { urls } = await fixture.callAs('teammate', 'getReadUrls', {
        keys: [rendition.key, thumb_key],
      });
      urlCount = Object.keys(urls).length;
    });

    await fixture.runJob();

    expect(urlCount).toBe(2);
  });

  it('notifies its owner once when the task is delivered three times', async () => {
    const { runJob, pushes, team, videoId } = await createJobFixture();

    await Promise.all([runJob(), runJob()]);
    await runJob();

    expect(pushes).toMatchObject([
      { userId: team.player, payload: { kind: 'analysis_ready', target_id: videoId } },
    ]);
  });

  it('keeps one file of each kind after it is analyzed with a corrected label', async () => {
    const { callAs, videoId, runJob, getVideo, listData } = await createJobFixture(squatClip, {
      movementLabel: 'Plank',
    });
    await runJob();
    await callAs('player', 'reanalyzeVideo', { videoId, movementLabel: 'Squat' });

    await runJob();

    const kinds = (await listData('media')).map((record) => record.kind);
    expect((await getVideo()).status).toBe('analyzed');
    expect(kinds.sort()).toEqual(['keypoints', 'rendition', 'thumbnail', 'video']);
  });

  it('leaves no object or analysis after its deletion', async () => {
    const { callAs, videoId, runJob, listObjectKeys, listData } = await createJobFixture(shortClip);
    await runJob();

    await callAs('player', 'deleteVideo', { videoId });

    expect([await listObjectKeys(), await listData('media'), await listData('analyses')]).toEqual([
      [],
      [],
      [],
    ]);
  });
});

describe('a clip that cannot be scored', () => {
  it('still plays when it shows no athlete', async () => {
    const { runJob, getVideo, getAnalysis } = await createJobFixture(emptyClip);

    await runJob();

    expect(await getVideo()).toMatchObject({
      status: 'failed',
      score: null,
      rendition: { fps: 15 },
    });
    expect(await getAnalysis()).toMatchObject({
      error_code: 'no_athlete',
      tip: expect.any(String),
    });
  });

  it.each([
    ['not a video', Buffer.from('homework')],
    ['truncated', squatClip.subarray(0, squatClip.length / 2)],
  ])('leaves no object when it is %s', async (_name, bytes) => {
    const { runJob, getAnalysis, listObjectKeys } = await createJobFixture(bytes);

    await runJob();

    expect(await getAnalysis()).toMatchObject({ error_code: 'invalid_file' });
    expect(await listObjectKeys()).toEqual([]);
  });
});

describe('a fault during analysis', () => {
  it.each(['video/mp4', 'application/json'])(
    'discards the result when the video is deleted before its %s file is stored',
    async (contentType) => {
      const fixture = await createJobFixture(shortClip);
      const { callAs, videoId, listObjectKeys, listData, pushes } = fixture;
      interceptWrite(fixture, contentType, () => callAs('player', 'deleteVideo', { videoId }));

      await fixture.runJob();

      const remaining = await Promise.all(['videos', 'analyses', 'media'].map(listData));
      expect([...remaining, await listObjectKeys(), pushes].flat()).toEqual([]);
    },
  );

  it("leaves nothing when the owner's account is deleted during the job", async () => {
    const fixture = await createJobFixture(shortClip);
    const { context, team, callAs, tasks, listObjectKeys, listData } = fixture;
    await context.auth.createUser({ uid: team.player });
    interceptWrite(fixture, 'application/json', async () => {
      await callAs('player', 'deleteAccount', {});
      await runDeletion(context, tasks.at(-1).payload);
    });

    await fixture.runJob();

    const remaining = await Promise.all(
      ['videos', 'analyses', 'media', 'notifications'].map(listData),
    );
    expect([...remaining, await listObjectKeys()].flat()).toEqual([]);
  });

  it('leaves nothing when the team is deleted during the job', async () => {
    const fixture = await createJobFixture(shortClip);
    const { context, team, callAs, tasks, listObjectKeys, listData } = fixture;
    interceptWrite(fixture, 'application/json', async () => {
      await callAs('coach', 'deleteTeam', {
        teamId: team.teamId,
        typedName: 'Northside Basketball',
      });
      await runDeletion(context, tasks.at(-1).payload);
    });

    await fixture.runJob();

    const remaining = await Promise.all(['videos', 'analyses', 'media', 'teams'].map(listData));
    expect([...remaining, await listObjectKeys()].flat()).toMatchObject([{ id: team.otherTeamId }]);
  });

  it('does nothing for a video that was deleted while queued', async () => {
    const { callAs, videoId, runJob, getAnalysis } = await createJobFixture();
    await callAs('player', 'deleteVideo', { videoId });

    await runJob();

    expect(await getAnalysis()).toBeUndefined();
  });

  it('ignores the task of a replaced job', async () => {
    const { context, db, callAs, videoId, tasks, getVideo } = await createJobFixture();
    await db.doc(`videos/${videoId}`).update({ status: 'failed' });
    await callAs('player', 'retryAnalysis', { videoId });

    await runAnalysisJob(context, tasks[0].payload);

    expect((await getVideo()).status).toBe('uploaded');
  });

  it('fails the video when storage is down', async () => {
    const { context, runJob, getVideo, getAnalysis } = await createJobFixture();
    vi.spyOn(context.storage, 'read').mockRejectedValue(new Error('storage is down'));

    await runJob();

    expect((await getVideo()).status).toBe('failed');
    expect((await getAnalysis()).error_code).toBe('internal');
  });

  it('fails the video, still playable, when storage goes down before the last write', async () => {
    const fixture = await createJobFixture(shortClip);
    interceptWrite(fixture, 'application/json', () => Promise.reject(new Error('storage is down')));

    await fixture.runJob();

    expect(await fixture.getVideo()).toMatchObject({ status: 'failed', rendition: { fps: 5 } });
    expect((await fixture.getAnalysis()).error_code).toBe('internal');
  });

  it('fails the video at the deadline when storage never answers', async () => {
    const { context, runJob, getAnalysis } = await createJobFixture();
    vi.spyOn(context.storage, 'read').mockReturnValue(new Promise(() => {}));

    await runJob(50);

    expect((await getAnalysis()).error_code).toBe('timeout');
  });

  it('stores the result when the push relay is down', async () => {
    const { context, runJob, getVideo } = await createJobFixture();
    vi.spyOn(context.pushSender, 'send').mockRejectedValue(new Error('relay is down'));

    await runJob();

    expect((await getVideo()).status).toBe('analyzed');
  });
});
