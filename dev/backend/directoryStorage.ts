import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { hasErrorCode } from '@clubform/domain/hasErrorCode';
import type { ObjectStorage, StoredObject } from '../../functions/src/media/objectStorage';
import { createSignedUrl } from '../../functions/src/media/urlSignature';

export interface DirectoryStorageOptions {
  directory: string;
  /** The address of the media server that serves directory. */
  baseUrl: string;
  signingSecret: string;
}

// encodeURIComponent escapes "#", so it marks the files that are not objects.
const AUXILIARY_FILE_MARKER = '#';

export function getObjectPath(directory: string, key: string): string {
  return path.resolve(directory, encodeURIComponent(key));
}

export function getContentTypePath(directory: string, key: string): string {
  return `${getObjectPath(directory, key)}${AUXILIARY_FILE_MARKER}type`;
}

/** Readers and concurrent writers see a complete file or none, as on S3. */
async function writeAtomically(filePath: string, body: string | Buffer | Readable): Promise<void> {
  const temporaryPath = `${filePath}${AUXILIARY_FILE_MARKER}${randomUUID()}`;
  try {
    await writeFile(temporaryPath, body);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Returns no entry for an object that was deleted after the directory was read. */
async function describeObject(directory: string, key: string): Promise<StoredObject[]> {
  try {
    return [{ key, sizeBytes: (await stat(getObjectPath(directory, key))).size }];
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return [];
    throw error;
  }
}

/** Keeps each object as one file in directory. */
export function createDirectoryStorage(options: DirectoryStorageOptions): ObjectStorage {
  const { directory, baseUrl, signingSecret } = options;
  return {
    async write(key, body, contentType) {
      await mkdir(directory, { recursive: true });
      await writeAtomically(getContentTypePath(directory, key), contentType);
      await writeAtomically(getObjectPath(directory, key), body);
    },
    async read(key) {
      const file = await open(getObjectPath(directory, key));
      return file.createReadStream();
    },
    async list(prefix) {
      await mkdir(directory, { recursive: true });
      const keys = (await readdir(directory))
        .filter((fileName) => !fileName.includes(AUXILIARY_FILE_MARKER))
        .map(decodeURIComponent)
        .filter((key) => key.startsWith(prefix));
      return (await Promise.all(keys.map((key) => describeObject(directory, key)))).flat();
    },
    async delete(key) {
      await rm(getObjectPath(directory, key), { force: true });
      await rm(getContentTypePath(directory, key), { force: true });
    },
    async createReadUrl(key, lifetimeSec) {
      return createSignedUrl({ secret: signingSecret, purpose: 'read' }, baseUrl, key, lifetimeSec);
    },
  };
}
