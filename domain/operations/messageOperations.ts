import { z } from 'zod';
import { idSchema } from '../fields';
import type { OperationDefinitions } from './definition';

export const messageOperations = {
  /** Creates the caller's thread with recipientId, unless it exists. */
  openThread: {
    input: z.object({ teamId: idSchema, recipientId: idSchema }),
    output: z.object({ threadId: idSchema }),
  },
  /** Sets read_at on the other participant's messages, up to and including messageId. */
  markThreadRead: {
    input: z.object({ threadId: idSchema, messageId: idSchema }),
    output: z.null(),
  },
} satisfies OperationDefinitions;
