import { AppError } from '@clubform/domain/errors';
import type { BackendContext } from '../core/backendContext';
import type { Caller } from '../core/operationHandler';
import { requireActiveSession } from './authUsers';
import { consumeSignInCode } from './signInCodes';

/**
 * Uses a code and not a link: the address's owner could tap a link that someone else requested,
 * which would verify that person's password. A code proves both the session and the mailbox.
 */
export async function verifyEmail(
  context: BackendContext,
  caller: Caller,
  { code }: { code: string },
): Promise<null> {
  const { uid, email } = await requireActiveSession(context.auth, caller);
  if (!email) throw new AppError('invalid_input', `user ${uid} has no email address`);
  await consumeSignInCode(context, email, code);
  await context.auth.updateUser(uid, { emailVerified: true });
  return null;
}
