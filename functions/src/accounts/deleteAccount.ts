import { AppError } from '@clubform/domain/errors';
import { milliseconds } from 'date-fns';
import { deleteAuthUser, requireActiveSession } from '../auth/authUsers';
import type { BackendContext } from '../core/backendContext';
import { findDocument } from '../core/documents';
import type { Caller } from '../core/operationHandler';
import { deleteMembership, requireOtherCoach } from '../teams/memberships';
import { enqueueDeletion, recordDeletion } from './deletion/deletionRecords';
import { profileSchema } from './syncProfile';

export const MAX_AUTH_AGE_MS = milliseconds({ minutes: 5 });

/** Ends the user's access in one transaction; the runDeletion task then removes their content. */
export async function deleteAccount(context: BackendContext, caller: Caller): Promise<null> {
  const { auth, db } = context;
  const { userId } = caller;
  const authAgeMs = Date.now() - caller.authTimeMs;
  if (authAgeMs > MAX_AUTH_AGE_MS) {
    throw new AppError(
      'recent_sign_in_required',
      `the last sign-in was ${authAgeMs} ms ago: expected at most ${MAX_AUTH_AGE_MS}`,
    );
  }
  await requireActiveSession(auth, caller);

  const scope = { user_id: userId, team_id: null };
  await db.runTransaction(async (transaction) => {
    const userReference = db.doc(`users/${userId}`);
    const teamIds = (await findDocument(userReference, profileSchema, transaction))?.team_ids ?? [];
    for (const teamId of teamIds) await requireOtherCoach(db, transaction, teamId, userId);

    for (const teamId of teamIds) deleteMembership(db, transaction, teamId, userId);
    transaction.delete(userReference);
    recordDeletion(db, transaction, scope);
  });
  await enqueueDeletion(context, scope);
  // The task does this too, but the address must be free for a new account when this returns.
  await deleteAuthUser(auth, userId);
  return null;
}
