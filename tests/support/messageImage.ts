import sharp from 'sharp';
import { storePart } from '../../functions/src/media/storePart';

/** Uploads a small image to a thread through the test backend, and returns its key. */
export async function createMessageImage({ context, callOperation }, userId, threadId) {
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'orange' } })
    .png()
    .toBuffer();
  const { key } = await callOperation(userId, 'createUpload', {
    kind: 'message_image',
    sizeBytes: bytes.length,
    threadId,
  });
  await storePart(context, key, 0, bytes);
  await callOperation(userId, 'completeUpload', { key });
  return key;
}
