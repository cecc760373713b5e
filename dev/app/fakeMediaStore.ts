import { uploadKindSchema } from '@clubform/domain/documents/media';
import { AppError } from '@clubform/domain/errors';
import { assertUploadSize, listUploadParts } from '@clubform/domain/uploads';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { z } from 'zod';
import type { MediaStore } from '@/services/media/mediaStore';
import { nativeFileSystem } from '@/services/media/nativeFileSystem';

const UPLOAD_URL_PREFIX = 'fake-upload:';

const recordSchema = z.object({ kind: uploadKindSchema, sizeBytes: z.number() });

function getDirectory(key: string): Directory {
  return new Directory(Paths.document, 'fake-media', key);
}

function getFile(key: string, fileName: string): File {
  return new File(getDirectory(key), fileName);
}

function requireFile(key: string, fileName: string): File {
  const file = getFile(key, fileName);
  if (!file.exists) throw new AppError('not_found', `media key ${key} has no ${fileName}`);
  return file;
}

function readRecord(key: string): z.infer<typeof recordSchema> {
  return recordSchema.parse(JSON.parse(requireFile(key, 'record').textSync()));
}

function joinParts(key: string, sizeBytes: number): void {
  const parts = listUploadParts(sizeBytes).map(({ index }) => getFile(key, `part-${index}`));
  if (parts.some((part) => !part.exists)) {
    throw new AppError('upload_incomplete', `media key ${key} lacks a part`);
  }
  for (const part of parts) getFile(key, 'content').write(part.bytesSync(), { append: true });
}

/** Keeps media in this device's document directory. It checks no access and runs no analysis. */
export const fakeMediaStore: MediaStore = {
  async createUpload(kind, sizeBytes) {
    assertUploadSize(kind, sizeBytes);
    const key = randomUUID();
    getDirectory(key).create({ intermediates: true });
    getFile(key, 'record').write(JSON.stringify({ kind, sizeBytes }));
    return { key, uploadUrl: `${UPLOAD_URL_PREFIX}${key}` };
  },

  async resumeUpload(key) {
    const storedPartIndexes = listUploadParts(readRecord(key).sizeBytes)
      .map((part) => part.index)
      .filter((index) => getFile(key, `part-${index}`).exists);
    return { uploadUrl: `${UPLOAD_URL_PREFIX}${key}`, storedPartIndexes };
  },

  async sendPart({ uploadUrl, uri, part, onProgress }) {
    const key = uploadUrl.slice(UPLOAD_URL_PREFIX.length);
    const expectedSizeBytes = listUploadParts(readRecord(key).sizeBytes)[part.index]?.sizeBytes;
    const bytes = await nativeFileSystem.readBytes(uri, part.offsetBytes, part.sizeBytes);
    if (bytes.length !== expectedSizeBytes) {
      getDirectory(key).delete();
      throw new AppError(
        'upload_size_mismatch',
        `part ${part.index} has ${bytes.length} bytes: expected ${expectedSizeBytes}`,
      );
    }
    getFile(key, `part-${part.index}`).write(bytes);
    onProgress?.(bytes.length);
  },

  async completeUpload(key) {
    const { kind, sizeBytes } = readRecord(key);
    const content = getFile(key, 'content');
    if (!content.exists) joinParts(key, sizeBytes);
    return kind === 'video' ? null : Image.getSize(content.uri);
  },

  async getReadUrl(key) {
    if (readRecord(key).kind === 'video') {
      throw new AppError(
        'not_found',
        `media key ${key} is an original video, which is never served`,
      );
    }
    return requireFile(key, 'content').uri;
  },

  async delete(key) {
    requireFile(key, 'record');
    getDirectory(key).delete();
  },
};
