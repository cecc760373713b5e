import { AppError } from '@clubform/domain/errors';
import { hasErrorCode } from '@clubform/domain/hasErrorCode';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { Caller } from '../core/operationHandler';

export async function findAuthUser(
  auth: Auth,
  identifier: { uid: string } | { email: string },
): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** An ID token stays valid for up to an hour after its account is deleted or its session revoked. */
export async function requireActiveSession(auth: Auth, caller: Caller): Promise<UserRecord> {
  const user = await findAuthUser(auth, { uid: caller.userId });
  const revokedAtMs = user?.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
  if (!user || user.disabled || caller.authTimeMs < revokedAtMs) {
    throw new AppError('unauthenticated', `the session of user ${caller.userId} was revoked`);
  }
  return user;
}

/** Succeeds when the user does not exist. */
export async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}
