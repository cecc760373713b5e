import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';
import type { Member } from './team';

/** dm_threads/{team_id}_{coach_id}_{player_id} */
export const dmThreadSchema = z.object({
  id: idSchema,
  team_id: idSchema,
  coach_id: idSchema,
  player_id: idSchema,
  last_message_at: timestampSchema.nullable(),
  /** preview is null for an image without text. */
  last_message: z
    .object({ sender_id: idSchema, preview: z.string().nullable() })
    .nullable()
    .default(null),
  /** By participant id; absent means 0. */
  unread_counts: z.record(idSchema, z.number().int()).default({}),
  /** The participants with unread messages, in a form that a query can filter on. */
  unread_user_ids: z.array(idSchema).default([]),
});
export type DmThread = z.infer<typeof dmThreadSchema>;

export type ThreadKey = Pick<DmThread, 'team_id' | 'coach_id' | 'player_id'>;

export function getThreadId(thread: ThreadKey): string {
  return `${thread.team_id}_${thread.coach_id}_${thread.player_id}`;
}

/** The inverse of getThreadId. Team ids and Firebase user ids contain no underscore. */
export function parseThreadId(threadId: string): ThreadKey | null {
  const ids = z.tuple([idSchema, idSchema, idSchema]).safeParse(threadId.split('_')).data;
  return ids ? { team_id: ids[0], coach_id: ids[1], player_id: ids[2] } : null;
}

/** Returns null unless the two are a coach and a player of one team. */
export function getThreadKey(first: Member, second: Member): ThreadKey | null {
  if (first.team_id !== second.team_id || first.role === second.role) return null;
  const [coach, player] = first.role === 'coach' ? [first, second] : [second, first];
  return { team_id: coach.team_id, coach_id: coach.user_id, player_id: player.user_id };
}

export function isThreadParticipant(thread: ThreadKey, userId: string): boolean {
  return thread.coach_id === userId || thread.player_id === userId;
}

/** The participant who is not userId. */
export function getPeerId(thread: ThreadKey, userId: string): string {
  return thread.coach_id === userId ? thread.player_id : thread.coach_id;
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
