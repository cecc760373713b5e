import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';

/** What a client can upload. */
export const uploadKindSchema = z.enum(['video', 'avatar', 'message_image']);
export type UploadKind = z.infer<typeof uploadKindSchema>;
export type ImageKind = Exclude<UploadKind, 'video'>;

/** What the analysis job derives from a video. */
const derivedKindSchema = z.enum(['rendition', 'thumbnail', 'keypoints']);
export type DerivedKind = z.infer<typeof derivedKindSchema>;

export const imageSizeSchema = z.object({ width: z.number().int(), height: z.number().int() });
export type ImageSize = z.infer<typeof imageSizeSchema>;

/** media/{key}: who may read a stored file. Only the backend reads and writes it. */
export const mediaRecordSchema = z.object({
  key: idSchema,
  kind: z.enum([...uploadKindSchema.options, ...derivedKindSchema.options]),
  owner_id: idSchema,
  team_id: idSchema.nullable(),
  thread_id: idSchema.nullable(),
  video_id: idSchema.nullable().default(null),
  status: z.enum(['uploading', 'ready', 'deleting']),
  /** The uploaded size, which counts toward the owner's storage limit. */
  size_bytes: z.number().int().default(0),
  image_size: imageSizeSchema.nullable().default(null),
  /** When the cleanup job next checks that the file is complete and still referenced. */
  cleanup_at: timestampSchema.nullable().default(null),
});
export type MediaRecord = z.infer<typeof mediaRecordSchema>;
