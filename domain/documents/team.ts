import { z } from 'zod';
import { idSchema, timestampSchema } from '../fields';
import { sportSchema } from '../sports';
import { roleSchema } from './user';

/** teams/{teamId} */
export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  sport: sportSchema,
  member_count: z.number().int(),
  created_by: idSchema.nullable(),
  created_at: timestampSchema,
});
export type Team = z.infer<typeof teamSchema>;

/** teams/{teamId}/members/{uid} */
export const memberSchema = z.object({
  team_id: idSchema,
  user_id: idSchema,
  role: roleSchema,
  position: z.string().nullable(),
  display_name: z.string(),
  avatar_key: idSchema.nullable(),
  joined_at: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** team_invites/{teamId}: separate from the team because only coaches may read it. */
export const teamInviteSchema = z.object({
  team_id: idSchema,
  invite_code: z.string(),
  code_expires_at: timestampSchema.nullable(),
});
export type TeamInvite = z.infer<typeof teamInviteSchema>;
