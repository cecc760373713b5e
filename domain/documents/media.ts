import { z } from 'zod';

/** What a client can upload. */
export const uploadKindSchema = z.enum(['video', 'avatar', 'message_image']);
export type UploadKind = z.infer<typeof uploadKindSchema>;
