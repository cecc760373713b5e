import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@clubform/domain/credentials';
import { AppError } from '@clubform/domain/errors';
import { timestampSchema } from '@clubform/domain/fields';
import { addMinutes } from 'date-fns';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { BackendContext } from '../core/backendContext';
import { findDocument } from '../core/documents';

export const MAX_CODE_ATTEMPT_COUNT = 5;

/** sign_in_codes/{hash of the address}. A TTL policy on expires_at removes unused codes. */
const storedCodeSchema = z.object({
  code_hash: z.string(),
  attempt_count: z.number(),
  expires_at: timestampSchema,
});

/** Keyed, because an unkeyed hash of a 6-digit code or an address is reversible by search. */
export function computeKeyedHash({ settings }: BackendContext, ...values: string[]): string {
  return createHmac('sha256', settings.signingSecret)
    .update(JSON.stringify(['sign-in', ...values]))
    .digest('hex');
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function getCodeReference(context: BackendContext, email: string): DocumentReference {
  return context.db.doc(`sign_in_codes/${computeKeyedHash(context, email)}`);
}

/** Replaces any earlier code of email. */
export async function storeSignInCode(
  context: BackendContext,
  email: string,
  code: string,
): Promise<void> {
  await getCodeReference(context, email).set({
    code_hash: computeKeyedHash(context, email, code),
    attempt_count: 0,
    expires_at: Timestamp.fromDate(addMinutes(Date.now(), SIGN_IN_CODE_LIFETIME_MINUTES)),
  });
}

/** Deletes the code of email if code matches it; otherwise counts an attempt and throws. */
export async function consumeSignInCode(
  context: BackendContext,
  email: string,
  code: string,
): Promise<void> {
  const reference = getCodeReference(context, email);
  const codeHash = Buffer.from(computeKeyedHash(context, email, code));

  // Throwing inside the transaction would roll the attempt count back.
  const isAccepted = await context.db.runTransaction(async (transaction) => {
    const stored = await findDocument(reference, storedCodeSchema, transaction);
    if (!stored || stored.expires_at <= Date.now()) return false;

    const isMatch = timingSafeEqual(Buffer.from(stored.code_hash), codeHash);
    const attemptCount = stored.attempt_count + 1;
    if (isMatch || attemptCount >= MAX_CODE_ATTEMPT_COUNT) transaction.delete(reference);
    else transaction.update(reference, { attempt_count: attemptCount });
    return isMatch;
  });
  if (!isAccepted) {
    throw new AppError('sign_in_code_invalid', 'code is incorrect, expired or already used');
  }
}
