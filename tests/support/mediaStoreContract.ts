import { MAX_VIDEO_SIZE_BYTES, UPLOAD_PART_SIZE_BYTES } from '@clubform/domain/limits';
import { listUploadParts } from '@clubform/domain/uploads';
import { transferFile } from '@/services/media/transferFile';

/**
 * The behaviour that every MediaStore has. The real store runs under Vitest and the fake under
 * Jest, so each passes its runner. createSubject returns { mediaStore, writeFile, photo, readUrl }.
 */
export function describeMediaStore(name, { describe, it, expect }, createSubject) {
  async function startUpload(kind, content) {
    const subject = await createSubject();
    const bytes = content ?? subject.photo;
    const upload = await subject.mediaStore.createUpload(kind, bytes.length);
    const transfer = { ...upload, uri: subject.writeFile(bytes), sizeBytes: bytes.length };
    const sendPart = (index, sizeBytes = bytes.length) =>
      subject.mediaStore.sendPart({ ...transfer, part: listUploadParts(sizeBytes)[index] });
    return {
      ...subject,
      ...upload,
      sendPart,
      finish: () => transferFile(subject.mediaStore, transfer),
    };
  }

  const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });

  describe(name, () => {
    it('serves an uploaded image', async () => {
      const { mediaStore, key, finish, readUrl } = await startUpload('avatar');

      await finish();

      expect((await readUrl(await mediaStore.getReadUrl(key))).length).toBeGreaterThan(0);
    });

    it('gives the same image size when an upload is completed twice', async () => {
      const { mediaStore, key, finish } = await startUpload('avatar');

      const size = await finish();

      expect(size).toEqual({ width: expect.any(Number), height: expect.any(Number) });
      expect(await mediaStore.completeUpload(key)).toEqual(size);
    });

    it('does not serve an unfinished upload', async () => {
      const { mediaStore, key } = await startUpload('avatar');

      await expectErrorCode(mediaStore.getReadUrl(key), 'not_found');
    });

    it('does not serve an original video', async () => {
      const { mediaStore, key, finish } = await startUpload('video', new Uint8Array(4));

      await finish();

      await expectErrorCode(mediaStore.getReadUrl(key), 'not_found');
    });

    it('reports a repeated part once when an upload resumes', async () => {
      const { mediaStore, key, sendPart } = await startUpload(
        'video',
        new Uint8Array(UPLOAD_PART_SIZE_BYTES + 1),
      );

      await sendPart(1);
      await sendPart(1);

      expect((await mediaStore.resumeUpload(key)).storedPartIndexes).toEqual([1]);
    });

    it('refuses to complete an upload that lacks a part', async () => {
      const { mediaStore, key } = await startUpload('video', new Uint8Array(4));

      await expectErrorCode(mediaStore.completeUpload(key), 'upload_incomplete');
    });

    it('refuses a part that contradicts the declared size', async () => {
      const { sendPart } = await startUpload('video', new Uint8Array(4));

      await expectErrorCode(sendPart(0, 3), 'upload_size_mismatch');
    });

    it('refuses a video larger than MAX_VIDEO_SIZE_BYTES', async () => {
      const { mediaStore } = await createSubject();

      await expectErrorCode(
        mediaStore.createUpload('video', MAX_VIDEO_SIZE_BYTES + 1),
        'video_too_large',
      );
    });

    it('does not serve a deleted key', async () => {
      const { mediaStore, key, finish } = await startUpload('avatar');
      await finish();

      await mediaStore.delete(key);

      await expectErrorCode(mediaStore.getReadUrl(key), 'not_found');
    });

    it('refuses a part of a deleted upload', async () => {
      const { mediaStore, key, sendPart } = await startUpload('video', new Uint8Array(4));

      await mediaStore.delete(key);

      await expectErrorCode(sendPart(0), 'not_found');
    });
  });
}
