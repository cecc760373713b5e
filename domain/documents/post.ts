import { z } from 'zod';
import { calendarDateSchema, idSchema, timestampSchema } from '../fields';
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
