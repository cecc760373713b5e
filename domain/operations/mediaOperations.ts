import { z } from 'zod';
import { imageSizeSchema, uploadKindSchema } from '../documents/media';
import { idSchema } from '../fields';
import type { OperationDefinitions } from './definition';

export const MAX_READ_URL_BATCH_SIZE = 50;
export const READ_URL_LIFETIME_SEC = 5 * 60;

const keyInputSchema = z.object({ key: idSchema });

export const mediaOperations = {
  createUpload: {
    input: z.object({
      kind: uploadKindSchema,
      sizeBytes: z.number().int().positive(),
      /** Required for a message image. */
      threadId: idSchema.optional(),
    }),
    output: z.object({ key: idSchema, uploadUrl: z.string() }),
  },
  /** Issues a new URL and reports the parts that need not be sent again. */
  resumeUpload: {
    input: keyInputSchema,
    output: z.object({ uploadUrl: z.string(), storedPartIndexes: z.array(z.number().int()) }),
  },
  /** Idempotent. imageSize is null for a video. */
  completeUpload: {
    input: keyInputSchema,
    output: z.object({ imageSize: imageSizeSchema.nullable() }),
  },
  /** urls omits each key that is missing or that the caller cannot read. */
  getReadUrls: {
    input: z.object({ keys: z.array(idSchema).min(1).max(MAX_READ_URL_BATCH_SIZE) }),
    output: z.object({ urls: z.record(idSchema, z.string()) }),
  },
  deleteMedia: { input: keyInputSchema, output: z.null() },
} satisfies OperationDefinitions;
