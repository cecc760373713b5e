import { Readable } from 'node:stream';
import type { MediaRecord } from '@clubform/domain/documents/media';
import { listUploadParts } from '@clubform/domain/uploads';
import { getPartObjectKey, getPartPrefix } from './objectKeys';
import type { ObjectStorage } from './objectStorage';

export async function listStoredPartIndexes(
  storage: ObjectStorage,
  record: MediaRecord,
): Promise<number[]> {
  const objects = await storage.list(getPartPrefix(record.key));
  const objectKeys = new Set(objects.map((object) => object.key));
  return listUploadParts(record.size_bytes)
    .map((part) => part.index)
    .filter((partIndex) => objectKeys.has(getPartObjectKey(record.key, partIndex)));
}

/** Streams the uploaded file by joining its parts. */
export function readUploadedFile(storage: ObjectStorage, key: string, sizeBytes: number): Readable {
  async function* readChunks(): AsyncGenerator<Buffer> {
    for (const part of listUploadParts(sizeBytes)) {
      yield* await storage.read(getPartObjectKey(key, part.index));
    }
  }
  return Readable.from(readChunks(), { objectMode: false });
}
