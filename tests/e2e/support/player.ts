import { json } from 'node:stream/consumers';
import { JOINT, MIN_KEYPOINT_CONFIDENCE } from '@clubform/domain/keypoints';
import { expect } from '@playwright/test';
import { getContentObjectKey } from '../../../functions/src/media/objectKeys';
import { getButton } from './controls';

/** Opens Video Detail, and returns once the skeleton is drawn. */
export async function openVideo(openApp, userId, videoId, search = '') {
  const page = await openApp(userId, `/videos/${videoId}${search}`);
  await expect(page.getByTestId('skeleton')).toBeVisible();
  return page;
}

export async function chooseMenuItem(page, name) {
  await getButton(page, 'Video options').click();
  await getButton(page.getByRole('dialog'), name).click();
}

export function getVideoTime(scope) {
  return scope.locator('video').evaluate((video) => video.currentTime);
}

/** Drags the scrubber from its start to fraction of the clip. */
export async function scrubTo(page, fraction) {
  const trackInset = 20;
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + trackInset, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + trackInset + fraction * (width - 2 * trackInset), y + height / 2, {
    steps: 6,
  });
  await page.mouse.up();
}

/** From now on, stores the media time of each frame that the browser presents. */
export function trackPresentedFrames(page) {
  return page.locator('video').evaluate((video) => {
    video.requestVideoFrameCallback(function storeMediaTime(_now, { mediaTime }) {
      video.presentedTimeSec = mediaTime;
      video.requestVideoFrameCallback(storeMediaTime);
    });
  });
}

/** The presented frame's time, and the drawn body joints normalized to the video element. */
export function measureOverlay(page) {
  return page.getByTestId('skeleton-joints').evaluate((path) => {
    const video = document.querySelector('video');
    const videoBox = video.getBoundingClientRect();
    const joints = [...path.getAttribute('d').matchAll(/M(\S+) (\S+?)h/g)].map(([, x, y]) => {
      const point = new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM());
      return [(point.x - videoBox.x) / videoBox.width, (point.y - videoBox.y) / videoBox.height];
    });
    const aspectRatioError =
      videoBox.width / videoBox.height - video.videoWidth / video.videoHeight;
    return { presentedTimeSec: video.presentedTimeSec, joints, aspectRatioError };
  });
}

export function getVisibleBodyJoints(pose) {
  return pose
    .slice(JOINT.leftShoulder)
    .filter(([, , confidence]) => confidence >= MIN_KEYPOINT_CONFIDENCE);
}

/** The largest distance from one of expectedJoints to the nearest of joints, in frame heights. */
export function computeLargestError(expectedJoints, joints, { width, height }) {
  const distances = expectedJoints.map(([expectedX, expectedY]) =>
    Math.min(
      ...joints.map(([x, y]) => Math.hypot(((x - expectedX) * width) / height, y - expectedY)),
    ),
  );
  return Math.max(...distances);
}

export async function readKeypoints({ db, storage }, videoId) {
  const analysis = await db.doc(`analyses/${videoId}`).get();
  return json(await storage.read(getContentObjectKey(analysis.get('keypoints_key'))));
}
