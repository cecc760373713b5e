import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { DEV_PORTS, LOOPBACK_HOST } from '../../../dev/addresses';
import { PUSH_TAP_EVENT, PUSH_TAP_KEY } from '../../../dev/app/browserPushKeys';

/** Registers a phone for userId. A user without a device receives no push. */
export async function addPushDevice(db, userId) {
  await db
    .doc(`devices/${randomUUID()}`)
    .set({ user_id: userId, push_token: randomUUID(), platform: 'ios' });
}

/** The payloads that the push relay has received for userId, oldest first. */
async function listPushes(userId) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${DEV_PORTS.push}/pushes`);
  return (await response.json())
    .filter((push) => push.userId === userId)
    .map((push) => push.payload);
}

/** Waits for a push to userId that has expectedFields, such as { kind: 'coach_comment' }. */
export async function waitForPush(userId, expectedFields) {
  const matcher = expect.objectContaining(expectedFields);
  await expect.poll(() => listPushes(userId)).toContainEqual(matcher);
  const payload = (await listPushes(userId)).find((candidate) =>
    matcher.asymmetricMatch(candidate),
  );
  return { ...payload, user_id: userId };
}

function storeTap(page, push) {
  return page.evaluate(
    ([key, json]) => sessionStorage.setItem(key, json),
    [PUSH_TAP_KEY, JSON.stringify(push)],
  );
}

/** Taps push, a result of waitForPush, while the app is running. */
export async function tapPush(page, push) {
  await storeTap(page, push);
  await page.evaluate((name) => window.dispatchEvent(new Event(name)), PUSH_TAP_EVENT);
}

/** Restarts the app, as a tap on push does when the app is not running. */
export async function launchFromPush(page, push) {
  await storeTap(page, push);
  await page.goto('/');
}
