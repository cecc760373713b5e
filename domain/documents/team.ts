import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema, idSchema, timestampSchema } from '../fields';
import { MAX_POSITION_LENGTH, MAX_TEAM_NAME_LENGTH } from '../limits';
import { sportSchema } from '../sports';
import { roleSchema } from './user';

export const teamNameSchema = createTextSchema(MAX_TEAM_NAME_LENGTH, 'Enter a team name.');
export const positionSchema = createOptionalTextSchema(MAX_POSITION_LENGTH);

/** The typed confirmation of a team's deletion ignores case and spacing. */
export function matchesTeamName(typedName: string, teamName: string): boolean {
  const normalizeName = (name: string): string =>
    name.normalize('NFKC').replace(/\s/g, '').replace(/[‘’]/g, "'").toLowerCase();
  return normalizeName(typedName) === normalizeName(teamName);
}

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
