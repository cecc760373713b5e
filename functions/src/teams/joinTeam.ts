import { AppError } from '@clubform/domain/errors';
import type { OperationOutput } from '@clubform/domain/operations/operations';
import { teamSummarySchema } from '@clubform/domain/operations/teamOperations';
import { milliseconds } from 'date-fns';
import { getDeletionReference } from '../accounts/deletion/deletionRecords';
import type { BackendContext } from '../core/backendContext';
import { requireDocument } from '../core/documents';
import { findTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { resolveInviteCode } from './inviteCodes';
import { addMembership, requireUser } from './memberships';

/** Shared by both operations, since each reveals whether a code exists. */
export const INVITE_LOOKUP_LIMIT: RateLimit = {
  name: 'invite_lookup',
  maxCount: 20,
  windowMs: milliseconds({ minutes: 10 }),
};

export async function lookUpInviteCode(
  { db }: BackendContext,
  { userId }: Caller,
  { code }: { code: string },
): Promise<OperationOutput<'lookUpInviteCode'>> {
  await consumeRateLimit(db, INVITE_LOOKUP_LIMIT, userId);
  const teamId = await resolveInviteCode(db, code);
  const [team, member] = await Promise.all([
    requireDocument(db.doc(`teams/${teamId}`), teamSummarySchema),
    findTeamMember(db, teamId, userId),
  ]);
  return { team, isMember: member !== null };
}

/** A code always joins as a player. An existing member keeps their role. */
export async function joinTeam(
  { db }: BackendContext,
  { userId }: Caller,
  { code }: { code: string },
): Promise<OperationOutput<'joinTeam'>> {
  await consumeRateLimit(db, INVITE_LOOKUP_LIMIT, userId);

  return db.runTransaction(async (transaction) => {
    const teamId = await resolveInviteCode(db, code, transaction);
    const user = await requireUser(db, transaction, userId);
    if (user.team_ids.includes(teamId)) return { teamId };

    // An unfinished deletion of the user's earlier content would also delete their new content.
    const deletion = await transaction.get(
      getDeletionReference(db, { user_id: userId, team_id: teamId }),
    );
    if (deletion.exists) {
      throw new AppError(
        'deletion_in_progress',
        `the content of user ${userId} in team ${teamId} is being deleted`,
      );
    }
    addMembership(db, transaction, teamId, user, 'player');
    return { teamId };
  });
}
