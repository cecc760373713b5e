import { createHash } from 'node:crypto';
import { AppError } from '@clubform/domain/errors';
import type { OperationInput, OperationOutput } from '@clubform/domain/operations/operations';
import { FieldValue } from 'firebase-admin/firestore';
import { getDeletionReference } from '../accounts/deletion/deletionRecords';
import type { BackendContext } from '../core/backendContext';
import { createNotFoundError } from '../core/documents';
import { requireTeamCoach } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { findTeamInvite, generateInviteCode, writeInviteCode } from './inviteCodes';
import { addMembership, requireUser } from './memberships';

/** A retry gets the same id, and a caller cannot choose the id of someone else's team. */
function deriveTeamId(userId: string, requestId: string): string {
  return createHash('sha256').update(`${userId}/${requestId}`).digest('hex').slice(0, 24);
}

export function createTeam(
  { db }: BackendContext,
  { userId }: Caller,
  { requestId, name, sport }: OperationInput<'createTeam'>,
): Promise<OperationOutput<'createTeam'>> {
  const teamId = deriveTeamId(userId, requestId);

  return db.runTransaction(async (transaction) => {
    const user = await requireUser(db, transaction, userId);
    if (user.account_type !== 'coach') {
      throw new AppError('coach_only', `account_type is ${user.account_type}: expected coach`);
    }

    const existingInvite = await findTeamInvite(db, teamId, transaction);
    if (existingInvite) {
      await requireTeamCoach(db, teamId, userId, transaction);
      return { teamId, inviteCode: existingInvite.invite_code };
    }
    const deletion = await transaction.get(
      getDeletionReference(db, { user_id: null, team_id: teamId }),
    );
    if (deletion.exists) throw createNotFoundError();

    const inviteCode = generateInviteCode();
    transaction.create(db.doc(`teams/${teamId}`), {
      id: teamId,
      name,
      sport,
      member_count: 0,
      created_by: userId,
      created_at: FieldValue.serverTimestamp(),
    });
    addMembership(db, transaction, teamId, user, 'coach');
    writeInviteCode(db, transaction, teamId, inviteCode, null);
    return { teamId, inviteCode };
  });
}
