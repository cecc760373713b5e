import { z } from 'zod';
import { calendarDateSchema, createTextSchema, idSchema, timestampSchema } from '../fields';
import { MAX_POST_LENGTH } from '../limits';
import { feedbackCountsSchema } from './feedback';

/** posts/{postId} */
export const postSchema = feedbackCountsSchema.extend({
  id: idSchema,
  team_id: idSchema,
  author_id: idSchema,
  body: z.string(),
  video_id: idSchema.nullable(),
  practiced_on: calendarDateSchema,
  created_at: timestampSchema,
  edited_at: timestampSchema.nullable(),
  deleted_at: timestampSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const postBodySchema = createTextSchema(MAX_POST_LENGTH, 'Write something about practice.');

/** The fields of a post that its author writes. */
export const postContentSchema = z.object({
  body: postBodySchema,
  video_id: idSchema.nullable(),
  practiced_on: calendarDateSchema,
});
export type PostContent = z.infer<typeof postContentSchema>;
