import { errorCodeSchema } from '@clubform/domain/errors';
import { calendarDateSchema, idSchema } from '@clubform/domain/fields';
import { z } from 'zod';

/** A clip on its way to the backend, as stored on the device. */
export const videoUploadSchema = z.object({
  id: z.string(),
  teamId: idSchema,
  /** From LocalFileSystem.persistFile. */
  fileName: z.string(),
  sizeBytes: z.number(),
  durationSec: z.number().nullable(),
  movementLabel: z.string(),
  practicedOn: calendarDateSchema,
  /** The media key, which is also the video's id. null until the backend has issued it. */
  key: idSchema.nullable(),
  /** A cancelled upload is kept until the backend has deleted what it received. */
  status: z.enum(['pending', 'failed', 'cancelled']),
  errorCode: errorCodeSchema.nullable(),
});
export type VideoUpload = z.infer<typeof videoUploadSchema>;

export type NewVideoUpload = Pick<
  VideoUpload,
  'teamId' | 'sizeBytes' | 'durationSec' | 'movementLabel' | 'practicedOn'
> & { uri: string };
