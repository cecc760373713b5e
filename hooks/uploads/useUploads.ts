import { useShallow } from 'zustand/react/shallow';
import type { VideoUpload } from '@/services/uploads/videoUpload';
import { useUploadStore } from '@/stores/uploadStore';
import { useIsOnline } from '../platform/useIsOnline';
import { useTeamSession } from '../session/useSession';

/** This device's uploads to the active team, oldest first, cancelled ones included. */
export function useTeamUploads(): VideoUpload[] {
  const { team } = useTeamSession();
  return useUploadStore(
    useShallow((state) => state.uploads.filter((upload) => upload.teamId === team.id)),
  );
}

/** The upload of videoId, or undefined when this device is not sending it. */
export function useVideoUpload(videoId: string): VideoUpload | undefined {
  return useUploadStore((state) => state.uploads.find((upload) => upload.key === videoId));
}

/** The uploads, in all teams, that signing out would discard. */
export function useUnfinishedUploadCount(): number {
  return useUploadStore(
    (state) => state.uploads.filter((upload) => upload.status !== 'cancelled').length,
  );
}

export interface UploadProgress {
  label: string;
  /** 0–1; undefined for a failed upload. */
  progress?: number;
}

export function useUploadProgress(upload: VideoUpload): UploadProgress {
  const isOnline = useIsOnline();
  const percent = useUploadStore((state) => state.percentById[upload.id]);
  const progress = (percent ?? 0) / 100;
  if (upload.status === 'failed') return { label: 'Upload failed' };
  if (!isOnline) return { label: 'Waiting for connection', progress };
  return { label: percent === undefined ? 'Waiting to upload' : `Uploading ${percent}%`, progress };
}
