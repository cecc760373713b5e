import { z } from 'zod';
import { calendarDateSchema, idSchema, timestampSchema } from '../fields';

/** practice_logs/{logId} */
export const practiceLogSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  team_id: idSchema,
  practiced_on: calendarDateSchema,
  minutes: z.number().int(),
  note: z.string().nullable(),
  video_id: idSchema.nullable(),
  created_at: timestampSchema,
});
export type PracticeLog = z.infer<typeof practiceLogSchema>;
