import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import {
  MAX_IMAGE_SIZE_BYTES,
  MAX_VIDEO_SIZE_BYTES,
  UPLOAD_PART_SIZE_BYTES,
} from '@clubform/domain/limits';
import { addHours } from 'date-fns';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_USER_STORAGE_BYTES, UPLOAD_RATE_LIMIT } from '../../functions/src/media/createUpload';
import { readUploadedFile } from '../../functions/src/media/uploadParts';
import { createUploadFixture } from '../support/uploadFixture';

const TWO_PART_SIZE_BYTES = UPLOAD_PART_SIZE_BYTES + 4;
const CLIP = Buffer.from('clip');

describe('createUpload', () => {
  it.each([
    ['video', MAX_VIDEO_SIZE_BYTES + 1, 'video_too_large'],
    ['avatar', MAX_IMAGE_SIZE_BYTES + 1, 'image_too_large'],
    ['video', 0, 'invalid_input'],
    ['rendition', 4, 'invalid_input'],
    ['message_image', 4, 'invalid_input'],
  ])('refuses kind %s of %i bytes with %s', async (kind, sizeBytes, code) => {
    const { callAs } = await createUploadFixture();

    await expect(callAs('player', 'createUpload', { kind, sizeBytes })).rejects.toMatchObject({
      code,
    });
  });

  it.each([
    ['teammate', 'not_found'],
    ['secondCoach', 'not_found'],
    ['outsider', 'not_found'],
    ['removed', 'not_found'],
    ['signedOut', 'unauthenticated'],
  ])("refuses %s an image for someone else's thread", async (caller, code) => {
    const { callAs, team } = await createUploadFixture();
    const input = { kind: 'message_image', sizeBytes: 4, threadId: team.threadId };

    await expect(callAs(caller, 'createUpload', input)).rejects.toMatchObject({ code });
  });

  it('refuses a file that would exceed MAX_USER_STORAGE_BYTES', async () => {
    const { db, team, startVideo } = await createUploadFixture();
    await db
      .doc('media/old')
      .set({ owner_id: team.player, size_bytes: MAX_USER_STORAGE_BYTES - 3 });

    await expect(startVideo(4)).rejects.toMatchObject({ code: 'storage_full' });
  });

  it('refuses an upload beyond UPLOAD_RATE_LIMIT', async () => {
    const { db, team, startVideo } = await createUploadFixture();
    await db
      .doc(`rate_limits/upload_${team.player}`)
      .set({ count: UPLOAD_RATE_LIMIT.maxCount, expires_at: addHours(new Date(), 1) });

    await expect(startVideo()).rejects.toMatchObject({ code: 'rate_limited_for_hour' });
  });
});

describe.each(['resumeUpload', 'completeUpload', 'deleteMedia'])('%s', (operation) => {
  it.each([
    ['teammate', 'not_found'],
    ['coach', 'not_found'],
    ['outsider', 'not_found'],
    ['removed', 'not_found'],
    ['signedOut', 'unauthenticated'],
  ])("refuses %s the player's key", async (caller, code) => {
    const { callAs, startVideo } = await createUploadFixture();
    const { key } = await startVideo();

    await expect(callAs(caller, operation, { key })).rejects.toMatchObject({ code });
  });
});

describe('uploadPart', () => {
  it('joins parts that arrive out of order', async () => {
    const { context, startVideo, putPart } = await createUploadFixture();
    const file = randomBytes(TWO_PART_SIZE_BYTES);
    const { key, uploadUrl } = await startVideo(file.length);

    await putPart(uploadUrl, 1, file.subarray(UPLOAD_PART_SIZE_BYTES));
    await putPart(uploadUrl, 0, file.subarray(0, UPLOAD_PART_SIZE_BYTES));

    expect((await buffer(readUploadedFile(context.storage, key, file.length))).equals(file)).toBe(
      true,
    );
  });

  it('stores concurrent duplicates of a part once and intact', async () => {
    const { context, startVideo, putPart } = await createUploadFixture();
    const file = randomBytes(1_000_000);
    const { key, uploadUrl } = await startVideo(file.length);

    await Promise.all(Array.from({ length: 8 }, () => putPart(uploadUrl, 0, file)));

    expect(await context.storage.list(key)).toHaveLength(1);
    expect((await buffer(readUploadedFile(context.storage, key, file.length))).equals(file)).toBe(
      true,
    );
  });

  it('refuses a URL whose key was replaced', async () => {
    const { startVideo, putPart } = await createUploadFixture();
    const [own, other] = [await startVideo(), await startVideo()];

    const response = await putPart(own.uploadUrl.replace(own.key, other.key), 0, CLIP);

    expect(response.status).toBe(403);
  });

  it('refuses an expired URL', async () => {
    const { startVideo, putPart } = await createUploadFixture();
    const { uploadUrl } = await startVideo();
    vi.setSystemTime(addHours(new Date(), 2));
    onTestFinished(() => void vi.useRealTimers());

    expect((await putPart(uploadUrl, 0, CLIP)).status).toBe(403);
  });

  it.each([
    ['a negative index', -1, CLIP],
    ['no body', 0, undefined],
  ])('answers 400 to %s', async (_name, partIndex, body) => {
    const { startVideo, putPart } = await createUploadFixture();

    expect((await putPart((await startVideo()).uploadUrl, partIndex, body)).status).toBe(400);
  });

  it.each([
    ['longer than declared', 1, Buffer.alloc(5)],
    ['shorter than declared', 1, Buffer.alloc(3)],
    ['beyond the declared size', 2, CLIP],
  ])('discards the whole upload after a part %s', async (_name, partIndex, body) => {
    const { startVideo, putPart, listObjectKeys, listData } = await createUploadFixture();
    const { uploadUrl } = await startVideo(TWO_PART_SIZE_BYTES);
    await putPart(uploadUrl, 0, Buffer.alloc(UPLOAD_PART_SIZE_BYTES));

    expect((await putPart(uploadUrl, partIndex, body)).status).toBe(422);
    expect([await listObjectKeys(), await listData('media'), await listData('videos')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('does not replace a part of a completed upload', async () => {
    const { context, callAs, startVideo, putPart } = await createUploadFixture();
    const { key, uploadUrl } = await startVideo();
    await putPart(uploadUrl, 0, CLIP);
    await callAs('player', 'completeUpload', { key });

    await putPart(uploadUrl, 0, Buffer.from('swap'));

    expect(await buffer(readUploadedFile(context.storage, key, 4))).toEqual(CLIP);
  });

  it('leaves no object when the upload is cancelled during the write', async () => {
    const { context, callAs, startVideo, putPart, listObjectKeys } = await createUploadFixture();
    const { key, uploadUrl } = await startVideo();
    const { write } = context.storage;
    context.storage.write = async (...parameters) => {
      await callAs('player', 'deleteMedia', { key });
      await write(...parameters);
    };

    expect((await putPart(uploadUrl, 0, CLIP)).status).toBe(410);
    expect(await listObjectKeys()).toEqual([]);
  });
});

describe('an interrupted upload', () => {
  it('reports its stored parts', async () => {
    const { callAs, startVideo, putPart } = await createUploadFixture();
    const { key, uploadUrl } = await startVideo(TWO_PART_SIZE_BYTES);
    await putPart(uploadUrl, 1, CLIP);

    expect((await callAs('player', 'resumeUpload', { key })).storedPartIndexes).toEqual([1]);
  });

  it('cannot be completed', async () => {
    const { callAs, startVideo, putPart } = await createUploadFixture();
    const { key, uploadUrl } = await startVideo(TWO_PART_SIZE_BYTES);
    await putPart(uploadUrl, 1, CLIP);

    await expect(callAs('player', 'completeUpload', { key })).rejects.toMatchObject({
      code: 'upload_incomplete',
    });
  });
});

describe('an uploaded image', () => {
  it.each([
    ['message_image', { width: 40, height: 60 }],
    ['avatar', { width: 512, height: 512 }],
  ])('of kind %s is stored upright at %o', async (kind, expectedSize) => {
    const { uploadImage } = await createUploadFixture();

    expect((await uploadImage(kind)).imageSize).toEqual(expectedSize);
  });

  it('loses its EXIF data', async () => {
    const { context, uploadImage } = await createUploadFixture();

    const { key } = await uploadImage('message_image');

    const stored = await buffer(await context.storage.read(`${key}/content`));
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  it('is the only object kept', async () => {
    const { uploadImage, listObjectKeys } = await createUploadFixture();

    const { key } = await uploadImage('avatar');

    expect(await listObjectKeys()).toEqual([`${key}/content`]);
  });

  it.each([
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('is refused and removed when it is %s', async (_name, content) => {
    const { uploadImage, listObjectKeys, listData } = await createUploadFixture();

    await expect(uploadImage('avatar', Buffer.from(content))).rejects.toMatchObject({
      code: 'image_invalid',
    });
    expect([await listObjectKeys(), await listData('media')]).toEqual([[], []]);
  });
});
