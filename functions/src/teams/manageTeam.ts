import { matchesTeamName, teamSchema } from '@clubform/domain/documents/team';
import { AppError } from '@clubform/domain/errors';
import type { OperationInput } from '@clubform/domain/operations/operations';
import { enqueueDeletion, recordDeletion } from '../accounts/deletion/deletionRecords';
import type { BackendContext } from '../core/backendContext';
import { requireDocument } from '../core/documents';
import { requireTeamCoach } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { revokeTeamAccess } from './memberships';

export function renameTeam(
  { db }: BackendContext,
  caller: Caller,
  { teamId, name }: OperationInput<'renameTeam'>,
): Promise<null> {
  return db.runTransaction(async (transaction) => {
    await requireTeamCoach(db, teamId, caller.userId, transaction);
    transaction.update(db.doc(`teams/${teamId}`), { name });
    return null;
  });
}

/** Ends every member's access in one transaction; the runDeletion task then removes the content. */
export async function deleteTeam(
  context: BackendContext,
  caller: Caller,
  { teamId, typedName }: OperationInput<'deleteTeam'>,
): Promise<null> {
  const { db } = context;
  const scope = { user_id: null, team_id: teamId };

  await db.runTransaction(async (transaction) => {
    await requireTeamCoach(db, teamId, caller.userId, transaction);
    const teamReference = db.doc(`teams/${teamId}`);
    const team = await requireDocument(teamReference, teamSchema, transaction);
    if (!matchesTeamName(typedName, team.name)) {
      throw new AppError('invalid_input', `typedName does not match the name of team ${teamId}`);
    }
    const members = await transaction.get(teamReference.collection('members').select());

    for (const member of members.docs) revokeTeamAccess(db, transaction, teamId, member.id);
    transaction.delete(db.doc(`team_invites/${teamId}`));
    transaction.delete(teamReference);
    recordDeletion(db, transaction, scope);
  });
  await enqueueDeletion(context, scope);
  return null;
}
