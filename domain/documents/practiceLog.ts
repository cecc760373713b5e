import { z } from 'zod';
import { formatCalendarDate } from '../dates';
import { calendarDateSchema, createOptionalTextSchema, idSchema, timestampSchema } from '../fields';
import { MAX_PRACTICE_MINUTES, MAX_PRACTICE_NOTE_LENGTH, MIN_PRACTICE_MINUTES } from '../limits';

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

const MINUTES_MESSAGE = `Enter whole minutes from ${MIN_PRACTICE_MINUTES} to ${MAX_PRACTICE_MINUTES}.`;

/** The "Log practice" form: text as typed in, the stored fields out. */
export const practiceEntrySchema = z.object({
  practiced_on: calendarDateSchema.refine((date) => date <= formatCalendarDate(new Date()), {
    error: "That date hasn't happened yet.",
  }),
  minutes: z
    .string()
    // NFKC turns full-width digits into ASCII.
    .normalize('NFKC')
    .trim()
    .regex(/^\d+$/, MINUTES_MESSAGE)
    .transform(Number)
    .pipe(
      z
        .number(MINUTES_MESSAGE)
        .min(MIN_PRACTICE_MINUTES, MINUTES_MESSAGE)
        .max(MAX_PRACTICE_MINUTES, MINUTES_MESSAGE),
    ),
  note: createOptionalTextSchema(MAX_PRACTICE_NOTE_LENGTH).transform((note) => note || null),
});
export type PracticeEntry = z.output<typeof practiceEntrySchema>;
