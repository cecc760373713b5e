import { z } from 'zod';
import { athletePointSchema } from '../documents/analysis';
import { calendarDateSchema, createTextSchema, idSchema } from '../fields';
import { MAX_MOVEMENT_LABEL_LENGTH } from '../limits';
import type { OperationDefinitions } from './definition';

export const movementLabelSchema = createTextSchema(
  MAX_MOVEMENT_LABEL_LENGTH,
  'Pick a movement or type one.',
);

const videoInputSchema = z.object({ videoId: idSchema });

export const videoOperations = {
  /** Creates the row, with status "uploading". Its id is the key from createUpload. Idempotent. */
  createVideo: {
    input: z.object({
      key: idSchema,
      teamId: idSchema,
      movementLabel: movementLabelSchema,
      practicedOn: calendarDateSchema,
      /** null when the picker reports none. The analysis job measures the real duration. */
      durationSec: z.number().nonnegative().nullable(),
    }),
    output: z.null(),
  },
  /** Moves a completely uploaded video to "uploaded" and queues its analysis. Idempotent. */
  confirmVideo: { input: videoInputSchema, output: z.null() },
  /** For the owner, in any status and after leaving the team. It also cancels an upload. */
  deleteVideo: { input: videoInputSchema, output: z.null() },
  /** For a failed video, MAX_ANALYSIS_RETRY_COUNT times. */
  retryAnalysis: { input: videoInputSchema, output: z.null() },
  /** For an analyzed or failed video, MAX_REANALYSIS_COUNT times. Omitted fields keep their value. */
  reanalyzeVideo: {
    input: videoInputSchema
      .extend({
        movementLabel: movementLabelSchema.optional(),
        athletePoint: athletePointSchema.optional(),
      })
      .refine((input) => input.movementLabel !== undefined || input.athletePoint !== undefined, {
        error: 'expected movementLabel or athletePoint',
      }),
    output: z.null(),
  },
} satisfies OperationDefinitions;
