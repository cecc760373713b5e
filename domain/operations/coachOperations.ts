import { z } from 'zod';
import { questionSchema } from '../documents/coachChat';
import { idSchema } from '../fields';
import type { OperationDefinitions } from './definition';

const coachStatusSchema = z.object({
  remainingQuestionCount: z.number().int(),
  /** The next midnight in the user's time zone. */
  resetsAtMs: z.number(),
  /** true when a language model outside the backend answers. */
  isExternalModel: z.boolean(),
  isConsentRequired: z.boolean(),
});
export type CoachStatus = z.infer<typeof coachStatusSchema>;

export const coachOperations = {
  /** Stores the question and its answer in coach_messages, once per questionId. */
  askCoach: {
    input: z.object({ videoId: idSchema, questionId: idSchema.max(64), question: questionSchema }),
    output: coachStatusSchema,
  },
  getCoachStatus: { input: z.object({}), output: coachStatusSchema },
  giveCoachConsent: { input: z.object({}), output: coachStatusSchema },
  withdrawCoachConsent: { input: z.object({}), output: coachStatusSchema },
} satisfies OperationDefinitions;
