import { readFile } from 'node:fs/promises';
import { listUploadParts } from '@clubform/domain/uploads';
import type { BackendContext } from '../../functions/src/core/backendContext';
import { completeUpload } from '../../functions/src/media/completeUpload';
import { createUpload } from '../../functions/src/media/createUpload';
import { storePart } from '../../functions/src/media/storePart';
import { confirmVideo } from '../../functions/src/videos/confirmVideo';
import { createVideo } from '../../functions/src/videos/createVideo';

export interface VideoFile {
  userId: string;
  teamId: string;
  filePath: string;
  movementLabel: string;
  practicedOn: string;
}

/** Uploads and confirms a file in this process, which enqueues its analysis. Returns the video id. */
export async function uploadVideoFile(context: BackendContext, file: VideoFile): Promise<string> {
  const { userId, filePath, ...details } = file;
  const caller = { userId, ipAddress: 'unknown', authTimeMs: Date.now() };
  const bytes = await readFile(filePath);

  const { key } = await createUpload(context, caller, { kind: 'video', sizeBytes: bytes.length });
  await createVideo(context, caller, { ...details, key, durationSec: null });
  for (const { index, offsetBytes, sizeBytes } of listUploadParts(bytes.length)) {
    await storePart(context, key, index, bytes.subarray(offsetBytes, offsetBytes + sizeBytes));
  }
  await completeUpload(context, caller, { key });
  await confirmVideo(context, caller, { videoId: key });
  return key;
}
