import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';

/** dm_threads/{team_id}_{coach_id}_{player_id} */
export const dmThreadSchema = z.object({
  id: idSchema,
  team_id: idSchema,
  coach_id: idSchema,
  player_id: idSchema,
  last_message_at: timestampSchema.nullable(),
});
export type DmThread = z.infer<typeof dmThreadSchema>;

export function getThreadId(thread: Pick<DmThread, 'team_id' | 'coach_id' | 'player_id'>): string {
  return `${thread.team_id}_${thread.coach_id}_${thread.player_id}`;
}

/** dm_threads/{threadId}/dm_messages/{messageId} */
export const dmMessageSchema = z.object({
  id: idSchema,
  thread_id: idSchema,
  sender_id: idSchema,
  body: z.string().nullable(),
  image_key: idSchema.nullable(),
  read_at: timestampSchema.nullable(),
  created_at: timestampSchema,
});
export type DmMessage = z.infer<typeof dmMessageSchema>;
