import { randomBytes } from 'node:crypto';
import { AppError } from '@clubform/domain/errors';
import type { OperationOutput } from '@clubform/domain/operations/operations';
import type { BackendContext } from '../core/backendContext';
import { deleteDocuments } from '../core/documents';
import type { PublicCaller } from '../core/operationHandler';
import { findAuthUser } from './authUsers';
import { consumeSignInCode } from './signInCodes';

/**
 * Anyone can register an address that is not theirs with a password. When the address's owner
 * signs in by code, that password, its sessions and its push devices must stop working.
 */
async function revokeEarlierAccess({ auth, db }: BackendContext, userId: string): Promise<void> {
  await auth.updateUser(userId, { password: `Aa1!${randomBytes(32).toString('base64url')}` });
  await auth.revokeRefreshTokens(userId);
  // An ID token outlives its revocation by up to an hour; the rules refuse it a new device.
  const userReference = db.doc(`users/${userId}`);
  if ((await userReference.get()).exists) {
    await userReference.update({ min_auth_time_sec: Math.floor(Date.now() / 1000) });
  }
  await deleteDocuments(db.collection('devices').where('user_id', '==', userId));
  // Last, so that the next sign-in repeats an interrupted revocation.
  await auth.updateUser(userId, { emailVerified: true });
}

export async function redeemSignInCode(
  context: BackendContext,
  _caller: PublicCaller,
  { email, code }: { email: string; code: string },
): Promise<OperationOutput<'redeemSignInCode'>> {
  const { auth } = context;
  await consumeSignInCode(context, email, code);

  const user =
    (await findAuthUser(auth, { email })) ??
    (await auth.createUser({ email, emailVerified: true }));
  if (user.disabled) throw new AppError('account_disabled', `user ${user.uid} is disabled`);
  if (!user.emailVerified) await revokeEarlierAccess(context, user.uid);

  return {
    customToken: await auth.createCustomToken(user.uid),
    wasPasswordInvalidated: !user.emailVerified,
  };
}
