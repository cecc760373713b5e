import { AppError } from '@clubform/domain/errors';
import { keypointFileSchema, type KeypointFile } from '@clubform/domain/keypoints';
import type { MediaStore } from '../media/mediaStore';

export async function downloadKeypoints(
  mediaStore: MediaStore,
  keypointsKey: string,
  signal: AbortSignal,
): Promise<KeypointFile> {
  const url = await mediaStore.getReadUrl(keypointsKey);
  const response = await fetch(url, { signal }).catch((cause: unknown) => {
    throw new AppError('unavailable', `requesting keypoints ${keypointsKey} failed`, { cause });
  });
  if (!response.ok) {
    throw new AppError('unavailable', `keypoints ${keypointsKey} returned HTTP ${response.status}`);
  }
  return keypointFileSchema.parse(await response.json());
}
