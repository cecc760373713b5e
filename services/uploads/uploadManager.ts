import { getErrorCode } from '@clubform/domain/errors';
import { delay, noop } from 'es-toolkit';
import { isTransientError } from '../outbox/outboxSender';
import { getRetryDelayMs } from '../retryDelay';
import { deleteSentData, sendVideo, type UploadServices } from './sendVideo';
import { openUploadList, type UploadListOptions } from './uploadList';
import type { NewVideoUpload, VideoUpload } from './videoUpload';

interface UploadManagerOptions extends UploadListOptions {
  services: UploadServices;
  createId(): string;
  /** progress is 0–1. */
  onProgress(uploadId: string, progress: number): void;
}

/** One user's video uploads. It sends one at a time, so memory holds one part. */
export interface UploadManager {
  /** Resolves once the upload would survive a restart. */
  add(upload: NewVideoUpload): Promise<void>;
  retry(id: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes every upload from the device. The backend removes its part after 24 h. */
  clear(): Promise<void>;
  setOnline(isOnline: boolean): void;
  /** Stops sending. Stored uploads remain. */
  close(): void;
}

/** Loads the stored uploads. Sending starts with the first setOnline(true). */
export async function openUploadManager(options: UploadManagerOptions): Promise<UploadManager> {
  const { services, createId, onProgress } = options;
  const list = await openUploadList(options);
  let isOnline = false;
  let active: { id: string; controller: AbortController } | null = null;
  let failureCount = 0;

  async function removeUpload({ id, fileName }: VideoUpload): Promise<void> {
    await list.remove(id);
    await services.fileSystem.deletePersistedFile(fileName);
  }

  function sendUpload(upload: VideoUpload, signal: AbortSignal): Promise<void> {
    if (upload.status === 'cancelled') return deleteSentData(services.mediaStore, upload);
    return sendVideo(services, upload, {
      signal,
      onKey: (key) => list.update(upload.id, { key }),
      onProgress: (progress) => onProgress(upload.id, progress),
    });
  }

  async function runAttempt(upload: VideoUpload, signal: AbortSignal): Promise<void> {
    try {
      await sendUpload(upload, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (isTransientError(error)) {
        failureCount += 1;
        // delay rejects only when signal ends the backoff early.
        return delay(getRetryDelayMs(failureCount), { signal }).catch(noop);
      }
      if (getErrorCode(error) === 'unknown') console.warn(`upload ${upload.id} failed`, error);
      if (upload.status === 'pending') {
        return list.update(upload.id, { status: 'failed', errorCode: getErrorCode(error) });
      }
    }
    failureCount = 0;
    // An upload that was cancelled during its confirmation still needs its deletion.
    if (list.find(upload.id)?.status === upload.status) await removeUpload(upload);
  }

  function sendNextUpload(): void {
    const uploads = list.getAll();
    const upload =
      uploads.find(({ status }) => status === 'cancelled') ??
      uploads.find(({ status }) => status === 'pending');
    if (!upload || !isOnline || active) return;

    active = { id: upload.id, controller: new AbortController() };
    runAttempt(upload, active.controller.signal)
      .catch((error: unknown) => console.warn(`storing upload ${upload.id} failed`, error))
      .finally(() => {
        active = null;
        sendNextUpload();
      });
  }

  function setOnline(nextIsOnline: boolean): void {
    isOnline = nextIsOnline;
    failureCount = 0;
    // A request on the previous connection would only time out.
    active?.controller.abort();
    sendNextUpload();
  }

  return {
    async add({ uri, ...fields }) {
      const fileName = await services.fileSystem.persistFile(uri);
      const id = createId();
      await list.add({ ...fields, id, fileName, key: null, status: 'pending', errorCode: null });
      sendNextUpload();
    },

    async retry(id) {
      const upload = list.find(id);
      if (upload?.status !== 'failed') return;
      const isGone =
        upload.errorCode === 'not_found' || upload.errorCode === 'upload_size_mismatch';
      await list.update(id, {
        status: 'pending',
        errorCode: null,
        key: isGone ? null : upload.key,
      });
      sendNextUpload();
    },

    async cancel(id) {
      const update = list.update(id, { status: 'cancelled' });
      if (active?.id === id) active.controller.abort();
      await update;
      sendNextUpload();
    },

    async clear() {
      active?.controller.abort();
      await Promise.all(list.getAll().map(removeUpload));
    },

    setOnline,

    close() {
      setOnline(false);
      list.close();
    },
  };
}
