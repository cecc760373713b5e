import { AppError } from '@clubform/domain/errors';
import type { OperationInput } from '@clubform/domain/operations/operations';
import type { BackendContext } from '../core/backendContext';
import { getMemberReference, requireTeamCoach, requireTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { deleteMembership, recordFormerMembership } from './memberships';

export function promoteMember(
  { db }: BackendContext,
  caller: Caller,
  { teamId, userId }: OperationInput<'promoteMember'>,
): Promise<null> {
  return db.runTransaction(async (transaction) => {
    await requireTeamCoach(db, teamId, caller.userId, transaction);
    await requireTeamMember(db, teamId, userId, transaction);
    transaction.update(getMemberReference(db, teamId, userId), { role: 'coach' });
    return null;
  });
}

/** The caller is a coach who stays, so a removal never leaves the team without one. */
export function removeMember(
  { db }: BackendContext,
  caller: Caller,
  { teamId, userId }: OperationInput<'removeMember'>,
): Promise<null> {
  return db.runTransaction(async (transaction) => {
    await requireTeamCoach(db, teamId, caller.userId, transaction);
    if (userId === caller.userId) {
      throw new AppError('forbidden', 'userId is the caller: use leaveTeam');
    }
    await requireTeamMember(db, teamId, userId, transaction);
    deleteMembership(db, transaction, teamId, userId);
    recordFormerMembership(db, transaction, teamId, userId);
    return null;
  });
}
