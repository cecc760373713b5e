import { z } from 'zod';
import { calendarDateSchema, idSchema, timestampSchema } from '../fields';
import { feedbackCountsSchema } from './feedback';

export const videoStatusSchema = z.enum([
  'uploading',
  'uploaded',
  'analyzing',
  'analyzed',
  'failed',
]);

/** The transcoded copy that teammates play. */
export const renditionSchema = z.object({
  key: idSchema,
  width: z.number().int(),
  height: z.number().int(),
  fps: z.number(),
  frame_count: z.number().int(),
});
export type Rendition = z.infer<typeof renditionSchema>;

/** videos/{videoId} */
export const videoSchema = feedbackCountsSchema.extend({
  id: idSchema,
  team_id: idSchema,
  owner_id: idSchema,
  /** The original file, which is never served. */
  storage_key: idSchema,
  thumb_key: idSchema.nullable(),
  rendition: renditionSchema.nullable(),
  duration_s: z.number().int(),
  size_bytes: z.number().int(),
  movement_label: z.string(),
  /** normalizeMovementLabel(movement_label): groups clips for Growth and Compare. */
  movement_key: z.string(),
  practiced_on: calendarDateSchema,
  status: videoStatusSchema,
  /** 0–1 while status is "analyzing". */
  analysis_progress: z.number(),
  /** A copy of the analysis score, so that lists read no analyses. */
  score: z.number().int().nullable(),
  retry_count: z.number().int(),
  reanalysis_count: z.number().int(),
  has_coach_comment: z.boolean(),
  created_at: timestampSchema,
});
export type Video = z.infer<typeof videoSchema>;
