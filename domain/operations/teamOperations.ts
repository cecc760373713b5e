import { z } from 'zod';
import { teamNameSchema, teamSchema } from '../documents/team';
import { idSchema } from '../fields';
import { inviteCodeSchema, inviteLifetimeDaysSchema } from '../inviteCode';
import { sportSchema } from '../sports';
import type { OperationDefinitions } from './definition';

const teamTargetSchema = z.object({ teamId: idSchema });
const memberTargetSchema = teamTargetSchema.extend({ userId: idSchema });
const inviteSettingsSchema = teamTargetSchema.extend({ lifetimeDays: inviteLifetimeDaysSchema });

export const teamSummarySchema = teamSchema.pick({ id: true, name: true, sport: true });
export type TeamSummary = z.infer<typeof teamSummarySchema>;

export const teamOperations = {
  /** A repeated requestId returns the team that the first request created. */
  createTeam: {
    input: z.object({ requestId: idSchema, name: teamNameSchema, sport: sportSchema }),
    output: z.object({ teamId: idSchema, inviteCode: z.string() }),
  },
  renameTeam: { input: teamTargetSchema.extend({ name: teamNameSchema }), output: z.null() },
  deleteTeam: { input: teamTargetSchema.extend({ typedName: z.string() }), output: z.null() },

  lookUpInviteCode: {
    input: z.object({ code: inviteCodeSchema }),
    output: z.object({ team: teamSummarySchema, isMember: z.boolean() }),
  },
  joinTeam: { input: z.object({ code: inviteCodeSchema }), output: teamTargetSchema },
  rotateInviteCode: { input: inviteSettingsSchema, output: z.object({ inviteCode: z.string() }) },
  setInviteExpiry: { input: inviteSettingsSchema, output: z.null() },

  promoteMember: { input: memberTargetSchema, output: z.null() },
  removeMember: { input: memberTargetSchema, output: z.null() },
  leaveTeam: {
    input: teamTargetSchema.extend({ shouldDeleteContent: z.boolean() }),
    output: z.null(),
  },
  /** The teams that the caller cannot leave, and that block the deletion of their account. */
  listOnlyCoachTeams: { input: z.object({}), output: z.array(teamSummarySchema) },

  /** The teams that the caller has left or was removed from, and that keep their content. */
  listFormerTeams: { input: z.object({}), output: z.array(teamSummarySchema) },
  deleteFormerTeamContent: { input: teamTargetSchema, output: z.null() },
} satisfies OperationDefinitions;
