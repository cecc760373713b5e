import type { UploadPart } from '@clubform/domain/uploads';
import { range } from 'es-toolkit';

/** One part travels while the backend stores another. Memory holds this many parts. */
const CONCURRENT_PART_COUNT = 2;

/** After a failure it starts no part, and waits for those in flight so that attempts never overlap. */
export async function sendPartsConcurrently(
  parts: UploadPart[],
  sendPart: (part: UploadPart) => Promise<void>,
): Promise<void> {
  const queue = [...parts];
  const errors: unknown[] = [];

  async function sendQueuedParts(): Promise<void> {
    for (let part = queue.shift(); part && errors.length === 0; part = queue.shift()) {
      await sendPart(part).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(range(CONCURRENT_PART_COUNT).map(sendQueuedParts));
  if (errors.length > 0) throw errors[0];
}
