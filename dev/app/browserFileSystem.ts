import { AppError } from '@clubform/domain/errors';
import type { LocalFileSystem } from '@/services/media/localFileSystem';

// A uri is a blob: URL. A Blob is a handle, so only the range that is read enters memory.
const blobsByUri = new Map<string, Blob>();

function createMissingFileError(name: string, cause: unknown): AppError {
  return new AppError('file_missing', `file ${name} cannot be opened`, { cause });
}

async function openBlob(uri: string): Promise<Blob> {
  try {
    const blob = blobsByUri.get(uri) ?? (await (await fetch(uri)).blob());
    blobsByUri.set(uri, blob);
    return blob;
  } catch (error) {
    throw createMissingFileError(uri, error);
  }
}

/** Persists files in the origin private file system, which outlasts a page reload. */
export const browserFileSystem: LocalFileSystem = {
  async getSizeBytes(uri) {
    return (await openBlob(uri)).size;
  },

  async readBytes(uri, offsetBytes, sizeBytes) {
    const range = (await openBlob(uri)).slice(offsetBytes, offsetBytes + sizeBytes);
    return new Uint8Array(await range.arrayBuffer());
  },

  async persistFile(uri) {
    const blob = await openBlob(uri);
    const fileName = crypto.randomUUID();
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle(fileName, { create: true });
    await blob.stream().pipeTo(await handle.createWritable());
    return fileName;
  },

  async getPersistedUri(fileName) {
    try {
      const directory = await navigator.storage.getDirectory();
      const file = await (await directory.getFileHandle(fileName)).getFile();
      const uri = URL.createObjectURL(file);
      blobsByUri.set(uri, file);
      return uri;
    } catch (error) {
      throw createMissingFileError(fileName, error);
    }
  },

  async deletePersistedFile(fileName) {
    const directory = await navigator.storage.getDirectory();
    try {
      await directory.removeEntry(fileName);
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
    }
  },
};
