import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../fields';
import { MAX_QUESTION_LENGTH } from '../limits';

export const questionSchema = createTextSchema(MAX_QUESTION_LENGTH, 'Type a question.');

export const coachTopicSchema = z.enum(['practice', 'injury', 'wellbeing', 'off_topic']);
export type CoachTopic = z.infer<typeof coachTopicSchema>;

export type SafetyTopic = Extract<CoachTopic, 'injury' | 'wellbeing'>;

export function isSafetyTopic(topic: CoachTopic): topic is SafetyTopic {
  return topic === 'injury' || topic === 'wellbeing';
}

/** A playback position that an answer refers to. */
export const momentSchema = z.object({ t_sec: z.number(), label: z.string() });
export type Moment = z.infer<typeof momentSchema>;

/** What an answer was about, which resolves follow-ups such as "why?" and "another one". */
export const answerSubjectSchema = z.object({
  intent: z.string(),
  checkpoint_id: z.string().nullable(),
  article_id: z.string().nullable(),
});
export type AnswerSubject = z.infer<typeof answerSubjectSchema>;

/** coach_messages/{messageId} */
export const coachMessageSchema = z.object({
  id: idSchema,
  session_id: idSchema,
  analysis_id: idSchema,
  user_id: idSchema,
  team_id: idSchema,
  /** The client-generated id that a question and its answer share. */
  question_id: idSchema,
  role: z.enum(['user', 'assistant']),
  /** In an answer, blank lines separate paragraphs and **double asterisks** mark bold text. */
  body: z.string(),
  topic: coachTopicSchema,
  moments: z.array(momentSchema),
  suggested_questions: z.array(z.string()),
  subject: answerSubjectSchema.nullable(),
  created_at: timestampSchema,
});
export type CoachMessage = z.infer<typeof coachMessageSchema>;

/** The id of a document in coach_sessions, which only the backend writes. */
export function getCoachSessionId(analysisId: string, userId: string): string {
  return `${analysisId}_${userId}`;
}
