import { AppError } from '@clubform/domain/errors';
import type { OperationInput } from '@clubform/domain/operations/operations';
import { FieldValue } from 'firebase-admin/firestore';
import { requireActiveSession } from '../auth/authUsers';
import type { BackendContext } from '../core/backendContext';
import type { Caller } from '../core/operationHandler';
import { getDeletionReference } from './deletion/deletionRecords';

/** A phone can report a zone that this runtime lacks, which must not block sign-up. */
function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch (error) {
    if (error instanceof RangeError) return 'UTC';
    throw error;
  }
}

export async function createProfile(
  { auth, db }: BackendContext,
  caller: Caller,
  input: OperationInput<'createProfile'>,
): Promise<null> {
  const { userId } = caller;
  await requireActiveSession(auth, caller);

  await db.runTransaction(async (transaction) => {
    const deletion = await transaction.get(
      getDeletionReference(db, { user_id: userId, team_id: null }),
    );
    if (deletion.exists) throw new AppError('unauthenticated', `user ${userId} is being deleted`);

    const user = await transaction.get(db.doc(`users/${userId}`));
    if (user.exists) return;
    transaction.create(user.ref, {
      id: userId,
      display_name: input.displayName,
      avatar_key: null,
      notification_settings: { analysis: true, comments: true, messages: true },
      blocked_user_ids: [],
      account_type: input.accountType,
      time_zone: resolveTimeZone(input.timeZone),
      team_ids: [],
      rules_accepted_at: FieldValue.serverTimestamp(),
      coach_model_consent_at: null,
      created_at: FieldValue.serverTimestamp(),
    });
  });
  return null;
}
