import { JOINT } from '@clubform/domain/keypoints';
import { getFrameSize, getKeyEventTimes, getTruePose } from '../../dev/athlete/groundTruth';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import {
  chooseMenuItem,
  computeLargestError,
  getVideoTime,
  getVisibleBodyJoints,
  measureOverlay,
  openVideo,
  readKeypoints,
  scrubTo,
  trackPresentedFrames,
} from './support/player';
import { addPushDevice, waitForPush } from './support/pushes';
import { storeScoredVideo } from './support/storedVideos';

const FPS = 30;
const SHORT_CLIP = { durationSec: 3, shortSidePx: 360 };
const ANALYSIS_TIMEOUT = { timeout: 120_000 };

// In frame heights. A joint moves about 0.01 per frame at the scrubbed times.
const MAX_DRAWING_ERROR = 0.002;
const MAX_POSE_MODEL_ERROR = 0.05;
const NEAR_JOINTS = [JOINT.rightShoulder, JOINT.rightHip, JOINT.rightKnee, JOINT.rightAnkle];

for (const orientation of ['portrait', 'landscape']) {
  test(`acceptance 5: the skeleton follows the body in the frame shown of a ${orientation} clip`, async ({
    backend,
    team,
    addVideo,
    openApp,
  }) => {
    const clip = { ...SHORT_CLIP, orientation };
    const videoId = await addVideo({ clip });
    const { frames } = await readKeypoints(backend, videoId);
    const page = await openVideo(openApp, team.player, videoId);
    await page.getByRole('switch', { name: 'Skeleton' }).click();
    await expect(page.getByTestId('skeleton')).toBeHidden();
    await page.getByRole('switch', { name: 'Skeleton' }).click();
    await trackPresentedFrames(page);

    for (const fraction of [0.3, 0.5, 0.68]) {
      await scrubTo(page, fraction);

      await expect(async () => {
        const { presentedTimeSec, joints, aspectRatioError } = await measureOverlay(page);
        const frameIndex = Math.round(presentedTimeSec * FPS);
        const truePose = getTruePose(clip, frameIndex / FPS);
        const size = getFrameSize(clip);
        expect(presentedTimeSec).toBeCloseTo(fraction * clip.durationSec, 0.7);
        expect(aspectRatioError).toBeCloseTo(0);
        expect(
          computeLargestError(getVisibleBodyJoints(frames[frameIndex].pts), joints, size),
        ).toBeLessThan(MAX_DRAWING_ERROR);
        expect(
          computeLargestError(
            NEAR_JOINTS.map((joint) => truePose[joint]),
            joints,
            size,
          ),
        ).toBeLessThan(MAX_POSE_MODEL_ERROR);
      }).toPass({ timeout: 30_000 });
    }
  });
}

test('acceptance 6: tapping an improvement marked 0:07 jumps to 7 s', async ({
  team,
  addVideo,
  openApp,
}) => {
  const clip = {
    durationSec: 8.6,
    repetitionCount: 3,
    shortSidePx: 360,
    faults: [{ kind: 'trunk-lean', repetitions: [3] }],
  };
  const page = await openVideo(openApp, team.player, await addVideo({ clip }));
  await inspectScreen(page, 'video-detail');

  await page.getByTestId('finding-improvement').filter({ hasText: '0:07' }).first().click();

  await expect.poll(() => getVideoTime(page)).toBeCloseTo(getKeyEventTimes(clip)[2], 0.5);
  await expect(page.getByTestId('finding-highlight')).toBeInViewport();
});

test('acceptance 9: a coach comment is badged, and the player receives a push', async ({
  backend,
  team,
  openApp,
}) => {
  const videoId = await storeScoredVideo(backend.db, team);
  await addPushDevice(backend.db, team.player);
  const page = await openApp(team.coach, `/videos/${videoId}`);

  await page.getByRole('tab', { name: 'Comments' }).click();
  await page.getByLabel('Add a comment').fill('Good depth. Keep your heels down.');
  await getButton(page, 'Send comment').click();

  const comment = page.getByRole('listitem').filter({ hasText: 'Keep your heels down.' });
  await expect(comment.getByText('Coach', { exact: true })).toBeVisible();
  await waitForPush(team.player, { kind: 'coach_comment', target_id: videoId });
});

test('shows "Not found" to a member of another team', async ({ backend, team, openApp }) => {
  const videoId = await storeScoredVideo(backend.db, team);

  const page = await openApp(team.outsider, `/videos/${videoId}`);

  await expect(page.getByText('Not found')).toBeVisible();
  await inspectScreen(page, 'video-detail-not-found');
});

test('counts a retry of a failed analysis', async ({ team, addVideo, openApp }) => {
  const videoId = await addVideo({ clip: { ...SHORT_CLIP, isEmptyGym: true } });
  const page = await openApp(team.player, `/videos/${videoId}`);
  await expect(page.getByText('3 retries left')).toBeVisible();
  await inspectScreen(page, 'video-detail-failed');

  await getButton(page, 'Retry analysis').click();

  await expect(page.getByText('2 retries left')).toBeVisible(ANALYSIS_TIMEOUT);
});

test('scores a mislabelled clip once its movement is changed', async ({
  team,
  addVideo,
  openApp,
}) => {
  const videoId = await addVideo({ clip: SHORT_CLIP, movementLabel: 'Push-up' });
  const page = await openVideo(openApp, team.player, videoId);
  await inspectScreen(page, 'video-detail-movement-not-found');

  await getButton(page, 'Change movement').click();
  await page.getByRole('checkbox', { name: 'Squat' }).click();
  await inspectScreen(page, 'video-detail-change-movement');
  await getButton(page, 'Analyze again').click();

  await expect(page.getByRole('img', { name: /^Score \d+/ })).toBeVisible(ANALYSIS_TIMEOUT);
});

test('moves the skeleton to the person whom the owner picks', async ({
  team,
  addVideo,
  openApp,
}) => {
  const clip = { durationSec: 3, orientation: 'landscape', secondPerson: 'exercising' };
  const page = await openVideo(openApp, team.player, await addVideo({ clip }));

  await chooseMenuItem(page, 'Pick the right person');
  await page.getByRole('radio', { name: 'Person 1 from the left' }).click();
  await inspectScreen(page, 'video-detail-pick-person');
  await getButton(page, 'Analyze again').click();

  const expectedHip = getTruePose(clip, 0, 'secondPerson')[JOINT.rightHip];
  await expect(async () => {
    const { joints } = await measureOverlay(page);
    expect(computeLargestError([expectedHip], joints, getFrameSize(clip))).toBeLessThan(
      MAX_POSE_MODEL_ERROR,
    );
  }).toPass(ANALYSIS_TIMEOUT);
});

test('deletes a video after confirmation', async ({ backend, team, openApp }) => {
  const videoId = await storeScoredVideo(backend.db, team);
  const page = await openApp(team.player, `/videos/${videoId}`);

  await chooseMenuItem(page, 'Delete video');
  await inspectScreen(page, 'video-detail-delete');
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Video deleted')).toBeVisible();
  expect((await backend.db.doc(`videos/${videoId}`).get()).exists).toBe(false);
});

test('compares two clips at their key events', async ({ team, addVideo, openApp }) => {
  const secondClip = {
    ...SHORT_CLIP,
    durationSec: 5,
    repetitionCount: 1,
    jerseyColor: '#DC2626',
    faults: [{ kind: 'trunk-lean' }],
  };
  await addVideo({ clip: secondClip });
  const page = await openVideo(openApp, team.player, await addVideo({ clip: SHORT_CLIP }));

  await chooseMenuItem(page, 'Compare with another clip');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Score \d+/ })
    .click();

  await expect.poll(() => getVideoTime(page.getByTestId('compare-pane-A'))).toBeCloseTo(1.5, 0.5);
  await expect.poll(() => getVideoTime(page.getByTestId('compare-pane-B'))).toBeCloseTo(2.5, 0.5);
  await expect(page.getByText('A is closer to the aim')).toBeVisible();
  await inspectScreen(page, 'compare');
});
