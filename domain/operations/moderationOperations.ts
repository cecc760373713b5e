import { z } from 'zod';
import { contentReferenceSchema, reportNoteSchema, reportReasonSchema } from '../documents/report';
import { idSchema } from '../fields';
import type { OperationDefinitions } from './definition';

export const moderationOperations = {
  reportContent: {
    input: z.object({
      content: contentReferenceSchema,
      reason: reportReasonSchema,
      note: reportNoteSchema,
    }),
    /** isEscalated is true when the report also goes to the safeguarding address. */
    output: z.object({ isEscalated: z.boolean() }),
  },
  resolveReport: {
    input: z.object({ reportId: idSchema, resolution: z.enum(['dismissed', 'removed']) }),
    output: z.null(),
  },
} satisfies OperationDefinitions;
