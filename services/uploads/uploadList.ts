import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { videoUploadSchema, type VideoUpload } from './videoUpload';

export interface UploadListOptions {
  storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;
  userId: string;
  onChange(uploads: VideoUpload[]): void;
}

/** Oldest first. A change is visible at once, and resolves when it is stored. */
export interface UploadList {
  getAll(): VideoUpload[];
  find(id: string): VideoUpload | undefined;
  add(upload: VideoUpload): Promise<void>;
  update(id: string, changes: Partial<VideoUpload>): Promise<void>;
  remove(id: string): Promise<void>;
  /** Ignores later changes, which could overwrite those of a newer list. */
  close(): void;
}

export async function openUploadList(options: UploadListOptions): Promise<UploadList> {
  const { storage, userId, onChange } = options;
  // Keyed by user, so that an upload never continues under another account.
  const storageKey = `uploads/v1/${userId}`;
  const storedJson = (await storage.getItem(storageKey)) ?? '[]';
  let uploads = z.array(videoUploadSchema).parse(JSON.parse(storedJson));
  let isClosed = false;
  onChange(uploads);

  async function setUploads(nextUploads: VideoUpload[]): Promise<void> {
    if (isClosed) return;
    uploads = nextUploads;
    onChange(uploads);
    await storage.setItem(storageKey, JSON.stringify(uploads));
  }

  return {
    getAll: () => uploads,
    find: (id) => uploads.find((upload) => upload.id === id),
    add: (upload) => setUploads([...uploads, upload]),
    update: (id, changes) =>
      setUploads(uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload))),
    remove: (id) => setUploads(uploads.filter((upload) => upload.id !== id)),
    close() {
      isClosed = true;
    },
  };
}
