import { AppError } from '@clubform/domain/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { UploadServices } from '@/services/uploads/sendVideo';
import { openUploadManager, type UploadManager } from '@/services/uploads/uploadManager';
import type { NewVideoUpload, VideoUpload } from '@/services/uploads/videoUpload';
import { runQueue } from './runQueue';

interface UploadState {
  /** The signed-in user's uploads in all teams, oldest first. */
  uploads: VideoUpload[];
  /** The whole percentage sent, by upload id. An upload that has not started has no entry. */
  percentById: Record<string, number>;
  manager: Promise<UploadManager> | null;
}

const INITIAL_STATE: UploadState = { uploads: [], percentById: {}, manager: null };

export const useUploadStore = create<UploadState>(() => INITIAL_STATE);

function setProgress(uploadId: string, progress: number): void {
  const { percentById } = useUploadStore.getState();
  const percent = Math.floor(progress * 100);
  if (percentById[uploadId] === percent) return;
  useUploadStore.setState({ percentById: { ...percentById, [uploadId]: percent } });
}

/** Sends userId's uploads whenever the device is online. Returns the function to stop. */
export function startUploads(userId: string, services: UploadServices): () => void {
  const manager: Promise<UploadManager> = openUploadManager({
    services,
    userId,
    storage: AsyncStorage,
    createId: randomUUID,
    onProgress: setProgress,
    onChange(uploads) {
      if (useUploadStore.getState().manager === manager) useUploadStore.setState({ uploads });
    },
  });
  useUploadStore.setState({ ...INITIAL_STATE, manager });
  const closeQueue = runQueue(manager);

  return () => {
    useUploadStore.setState(INITIAL_STATE);
    closeQueue();
  };
}

async function requireManager(): Promise<UploadManager> {
  const { manager } = useUploadStore.getState();
  if (!manager) throw new AppError('unauthenticated', 'the upload manager is not open');
  return manager;
}

export async function addUpload(upload: NewVideoUpload): Promise<void> {
  await (await requireManager()).add(upload);
}

export async function retryUpload(id: string): Promise<void> {
  await (await requireManager()).retry(id);
}

export async function cancelUpload(id: string): Promise<void> {
  await (await requireManager()).cancel(id);
}

/** Discards every upload and its file. Call it before signing out; an expired session keeps them. */
export async function clearUploads(): Promise<void> {
  await (await useUploadStore.getState().manager)?.clear();
}
