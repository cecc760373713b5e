import { MAX_ANALYSIS_RETRY_COUNT, MAX_REANALYSIS_COUNT } from '@clubform/domain/limits';
import { normalizeMovementLabel } from '@clubform/domain/movements';
import { describe, expect, it } from 'vitest';
import { buildComment, buildPost, buildPracticeLog } from '../../dev/seed/documentBuilders';
import { createUploadFixture, TODAY } from '../support/uploadFixture';

const NON_OWNERS = [
  ['teammate', 'not_found'],
  ['coach', 'not_found'],
  ['outsider', 'not_found'],
  ['removed', 'not_found'],
  ['signedOut', 'unauthenticated'],
];

async function createVideoFixture(videoFields) {
  const fixture = await createUploadFixture();
  const videoId = await fixture.uploadVideo();
  await fixture.db.doc(`videos/${videoId}`).update(videoFields);
  return { ...fixture, videoId, getVideo: () => fixture.getData(`videos/${videoId}`) };
}

function removePlayer({ db, team }) {
  return db.doc(`teams/${team.teamId}/members/${team.player}`).delete();
}

describe('createVideo', () => {
  it('stores the row as uploading, with a normalized movement key', async () => {
    const { startVideo, getData, team } = await createUploadFixture();

    const { key } = await startVideo(4, { movementLabel: '  Jump Shot ' });

    expect(await getData(`videos/${key}`)).toMatchObject({
      status: 'uploading',
      owner_id: team.player,
      movement_label: 'Jump Shot',
      movement_key: normalizeMovementLabel('jump shot'),
    });
  });

  it.each([
    [{ durationSec: 90 }, 'video_too_long'],
    [{ practicedOn: '2099-01-01' }, 'future_date'],
    [{ movementLabel: '  ' }, 'invalid_input'],
  ])('refuses %o with %s and creates no row', async (fields, code) => {
    const { startVideo, listData } = await createUploadFixture();

    await expect(startVideo(4, fields)).rejects.toMatchObject({ code });
    expect(await listData('videos')).toEqual([]);
  });

  it('refuses a team that the caller is not in', async () => {
    const { startVideo, team } = await createUploadFixture();

    await expect(startVideo(4, { teamId: team.otherTeamId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses the key of an image', async () => {
    const { startVideo, uploadImage } = await createUploadFixture();
    const { key } = await uploadImage('avatar');

    await expect(startVideo(4, { key })).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each(NON_OWNERS)("refuses %s the player's key", async (caller, code) => {
    const { callAs, team } = await createUploadFixture();
    const { key } = await callAs('player', 'createUpload', { kind: 'video', sizeBytes: 4 });
    const input = {
      key,
      teamId: team.teamId,
      movementLabel: 'Squat',
      practicedOn: TODAY,
      durationSec: 9,
    };

    await expect(callAs(caller, 'createVideo', input)).rejects.toMatchObject({ code });
  });
});

describe('confirmVideo', () => {
  it('refuses a video whose upload is incomplete', async () => {
    const { callAs, startVideo } = await createUploadFixture();
    const { key } = await startVideo();

    await expect(callAs('player', 'confirmVideo', { videoId: key })).rejects.toMatchObject({
      code: 'upload_incomplete',
    });
  });

  it('queues one analysis when it is called twice', async () => {
    const { callAs, uploadVideo, tasks } = await createUploadFixture();
    const videoId = await uploadVideo();

    await callAs('player', 'confirmVideo', { videoId });

    expect(tasks).toEqual([
      { name: 'analyzeVideo', payload: { videoId, jobId: expect.any(String) } },
    ]);
  });

  it('logs the practice date with the length rounded up to minutes', async () => {
    const { uploadVideo, listData } = await createUploadFixture();

    const videoId = await uploadVideo();

    expect(await listData('practice_logs')).toMatchObject([
      { practiced_on: TODAY, minutes: 1, video_id: videoId },
    ]);
  });

  it('adds no log to a date that has one', async () => {
    const { db, team, uploadVideo, listData } = await createUploadFixture();
    const log = buildPracticeLog({
      team_id: team.teamId,
      user_id: team.player,
      practiced_on: TODAY,
    });
    await db.doc(`practice_logs/${log.id}`).set(log);

    await uploadVideo();

    expect(await listData('practice_logs')).toEqual([log]);
  });
});

describe.each([
  ['confirmVideo', {}],
  ['deleteVideo', {}],
  ['retryAnalysis', {}],
  ['reanalyzeVideo', { movementLabel: 'Lunge' }],
])('%s', (operation, input) => {
  it.each(NON_OWNERS)("refuses %s the player's video", async (caller, code) => {
    const { callAs, startVideo } = await createUploadFixture();
    const { key: videoId } = await startVideo();

    await expect(callAs(caller, operation, { videoId, ...input })).rejects.toMatchObject({ code });
  });
});

describe('retryAnalysis', () => {
  it('queues a failed video again and counts the retry', async () => {
    const { callAs, videoId, getVideo, tasks } = await createVideoFixture({ status: 'failed' });

    await callAs('player', 'retryAnalysis', { videoId });

    expect(await getVideo()).toMatchObject({
      status: 'uploaded',
      retry_count: 1,
      job_id: tasks[1].payload.jobId,
    });
  });

  it.each([
    [{ status: 'failed', retry_count: MAX_ANALYSIS_RETRY_COUNT }, 'retry_limit_reached'],
    [{ status: 'analyzing' }, 'analysis_in_progress'],
    [{ status: 'analyzed' }, 'invalid_input'],
  ])('refuses %o with %s', async (videoFields, code) => {
    const { callAs, videoId } = await createVideoFixture(videoFields);

    await expect(callAs('player', 'retryAnalysis', { videoId })).rejects.toMatchObject({ code });
  });

  it('refuses an owner who left the team', async () => {
    const fixture = await createVideoFixture({ status: 'failed' });
    await removePlayer(fixture);

    await expect(
      fixture.callAs('player', 'retryAnalysis', { videoId: fixture.videoId }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('reanalyzeVideo', () => {
  it('changes the label and clears the score', async () => {
    const { callAs, videoId, getVideo } = await createVideoFixture({
      status: 'analyzed',
      score: 80,
    });

    await callAs('player', 'reanalyzeVideo', { videoId, movementLabel: 'Lunge' });

    expect(await getVideo()).toMatchObject({
      status: 'uploaded',
      movement_key: 'lunge',
      score: null,
    });
  });

  it('keeps the label when only the athlete changes', async () => {
    const { callAs, videoId, getVideo } = await createVideoFixture({ status: 'analyzed' });
    const athletePoint = { t_sec: 1, x: 0.2, y: 0.5 };

    await callAs('player', 'reanalyzeVideo', { videoId, athletePoint });

    expect(await getVideo()).toMatchObject({
      movement_label: 'Squat',
      athlete_point: athletePoint,
    });
  });

  it('is allowed after the last retry', async () => {
    const { callAs, videoId, getVideo } = await createVideoFixture({
      status: 'failed',
      retry_count: MAX_ANALYSIS_RETRY_COUNT,
    });

    await callAs('player', 'reanalyzeVideo', { videoId, movementLabel: 'Lunge' });

    expect(await getVideo()).toMatchObject({ status: 'uploaded', reanalysis_count: 1 });
  });

  it('refuses a video at MAX_REANALYSIS_COUNT', async () => {
    const { callAs, videoId } = await createVideoFixture({
      status: 'analyzed',
      reanalysis_count: MAX_REANALYSIS_COUNT,
    });

    await expect(
      callAs('player', 'reanalyzeVideo', { videoId, movementLabel: 'Lunge' }),
    ).rejects.toMatchObject({ code: 'reanalysis_limit_reached' });
  });
});

describe('deleteVideo', () => {
  it('cancels an upload without leaving a part', async () => {
    const { callAs, startVideo, putPart, listObjectKeys, listData } = await createUploadFixture();
    const { key, uploadUrl } = await startVideo();
    await putPart(uploadUrl, 0, Buffer.from('clip'));

    await callAs('player', 'deleteVideo', { videoId: key });

    expect([await listObjectKeys(), await listData('media'), await listData('videos')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('deletes comments, reactions and notifications', async () => {
    const { db, team, callAs, videoId, listData } = await createVideoFixture({
      status: 'analyzed',
    });
    const target = { team_id: team.teamId, target_type: 'video', target_id: videoId };
    await db.doc('comments/comment').set(buildComment({ ...target, author_id: team.coach }));
    await db.doc('reactions/reaction').set({ ...target, user_id: team.coach, kind: 'fire' });
    await db.doc('notifications/notification').set({ ...target, user_id: team.player });

    await callAs('player', 'deleteVideo', { videoId });

    const remaining = await Promise.all(['comments', 'reactions', 'notifications'].map(listData));
    expect(remaining).toEqual([[], [], []]);
  });

  it('detaches the video from posts and practice logs', async () => {
    const { db, team, callAs, videoId, listData } = await createVideoFixture({
      status: 'analyzed',
    });
    await db
      .doc('posts/post')
      .set(buildPost({ team_id: team.teamId, author_id: team.player, video_id: videoId }));

    await callAs('player', 'deleteVideo', { videoId });

    expect(await listData('posts')).toMatchObject([{ video_id: null }]);
    expect(await listData('practice_logs')).toMatchObject([{ video_id: null }]);
  });

  it('is allowed for an owner who left the team', async () => {
    const fixture = await createVideoFixture({ status: 'analyzed' });
    await removePlayer(fixture);

    await fixture.callAs('player', 'deleteVideo', { videoId: fixture.videoId });

    expect(await fixture.getVideo()).toBeUndefined();
  });
});
