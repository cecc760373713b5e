import type { MediaRecord } from '@clubform/domain/documents/media';
import type { BackendContext } from '../core/backendContext';
import { deleteVideoCascade } from '../videos/deleteVideoCascade';
import { deleteMedia } from './deleteMedia';

/** Deletes a file. An original takes its video row with it. */
export async function discardUpload(context: BackendContext, record: MediaRecord): Promise<void> {
  if (record.kind === 'video' && record.video_id)
    await deleteVideoCascade(context, record.video_id);
  await deleteMedia(context, record.key);
}
