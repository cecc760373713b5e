import type { InviteLifetimeDays } from '@clubform/domain/inviteCode';
import type { OperationInput, OperationOutput } from '@clubform/domain/operations/operations';
import { addDays } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { requireTeamCoach } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { findTeamInvite, generateInviteCode, writeInviteCode } from './inviteCodes';

function computeExpiry(lifetimeDays: InviteLifetimeDays): Timestamp | null {
  return lifetimeDays === null ? null : Timestamp.fromDate(addDays(Date.now(), lifetimeDays));
}

export function rotateInviteCode(
  { db }: BackendContext,
  caller: Caller,
  { teamId, lifetimeDays }: OperationInput<'rotateInviteCode'>,
): Promise<OperationOutput<'rotateInviteCode'>> {
  return db.runTransaction(async (transaction) => {
    await requireTeamCoach(db, teamId, caller.userId, transaction);
    const previousInvite = await findTeamInvite(db, teamId, transaction);
    if (previousInvite) transaction.delete(db.doc(`invite_codes/${previousInvite.invite_code}`));

    const inviteCode = generateInviteCode();
    writeInviteCode(db, transaction, teamId, inviteCode, computeExpiry(lifetimeDays));
    return { inviteCode };
  });
}

export function setInviteExpiry(
  { db }: BackendContext,
  caller: Caller,
  { teamId, lifetimeDays }: OperationInput<'setInviteExpiry'>,
): Promise<null> {
  return db.runTransaction(async (transaction) => {
    await requireTeamCoach(db, teamId, caller.userId, transaction);
    transaction.update(db.doc(`team_invites/${teamId}`), {
      code_expires_at: computeExpiry(lifetimeDays),
    });
    return null;
  });
}
