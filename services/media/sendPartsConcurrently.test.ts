import { UPLOAD_PART_SIZE_BYTES } from '@clubform/domain/limits';
import { listUploadParts } from '@clubform/domain/uploads';
import { expect, it } from 'vitest';
import { sendPartsConcurrently } from './sendPartsConcurrently';

const PARTS = listUploadParts(5 * UPLOAD_PART_SIZE_BYTES);
const FAILURE = new Error('the connection was cut');

/** Part failingIndex fails at once; every other part finishes in a later task. */
function createSender(failingIndex) {
  const events = [];
  async function sendPart({ index }) {
    events.push(`start ${index}`);
    if (index === failingIndex) throw FAILURE;
    await new Promise(setImmediate);
    events.push(`end ${index}`);
  }
  return { events, sendPart };
}

it('sends every part once', async () => {
  const { events, sendPart } = createSender();

  await sendPartsConcurrently(PARTS, sendPart);

  expect(events.filter((event) => event.startsWith('end'))).toEqual(
    PARTS.map(({ index }) => `end ${index}`),
  );
});

it('starts a third part only after one has finished', async () => {
  const { events, sendPart } = createSender();

  await sendPartsConcurrently(PARTS, sendPart);

  expect(events.slice(0, 4)).toEqual(['start 0', 'start 1', 'end 0', 'start 2']);
});

it('rejects after the part in flight has finished, without starting another', async () => {
  const { events, sendPart } = createSender(1);

  await expect(sendPartsConcurrently(PARTS, sendPart)).rejects.toBe(FAILURE);

  expect(events).toEqual(['start 0', 'start 1', 'end 0']);
});
