import { z } from 'zod';
import { idSchema } from '../fields';
import { videoSchema } from './video';

export const summaryVideoSchema = videoSchema.pick({
  id: true,
  movement_key: true,
  movement_label: true,
  score: true,
  has_coach_comment: true,
});
export type SummaryVideo = z.infer<typeof summaryVideoSchema>;

const practiceDaySchema = z.object({
  minutes: z.number().int(),
  /** In upload order. */
  videos: z.array(summaryVideoSchema),
});
export type PracticeDay = z.infer<typeof practiceDaySchema>;

/** By YYYY-MM-DD. A date is present only when it has a practice log or a video. */
export type PracticeDays = Record<string, PracticeDay>;

/**
 * practice_summaries/{team_id}_{user_id}_{year}: derived by the server from logs and videos,
 * so that Growth reads one document a year.
 */
export const practiceSummarySchema = z.object({
  team_id: idSchema,
  user_id: idSchema,
  year: z.number().int(),
  days: z.record(z.string(), practiceDaySchema),
});
export type PracticeSummary = z.infer<typeof practiceSummarySchema>;
