import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@clubform/domain/credentials';
import { AppError } from '@clubform/domain/errors';
import { milliseconds } from 'date-fns';
import { logger } from 'firebase-functions';
import type { BackendContext } from '../core/backendContext';
import type { PublicCaller } from '../core/operationHandler';
import { consumeRateLimit, releaseRateLimit, type RateLimit } from '../core/rateLimit';
import type { Email } from '../mail/mailer';
import { computeKeyedHash, generateSignInCode, storeSignInCode } from './signInCodes';

/**
 * A school shares one IP address, and a class signing up together would contend for one counter.
 * Each caller therefore has 16 shards, which allow 640 codes an hour in total.
 */
export const CALLER_SHARD_LIMIT: RateLimit = {
  name: 'sign_in_code_caller',
  maxCount: 40,
  windowMs: milliseconds({ hours: 1 }),
};

export const ADDRESS_BURST_LIMIT: RateLimit = {
  name: 'sign_in_code_address_burst',
  maxCount: 5,
  windowMs: milliseconds({ minutes: 15 }),
};

/** With 5 attempts per code, this bounds guessing to 75 in 1,000,000 per address and day. */
export const ADDRESS_DAILY_LIMIT: RateLimit = {
  name: 'sign_in_code_address_daily',
  maxCount: 15,
  windowMs: milliseconds({ days: 1 }),
};

export function getCallerShardId(
  context: BackendContext,
  caller: PublicCaller,
  email: string,
): string {
  const shardHexDigit = computeKeyedHash(context, email).charAt(0);
  return computeKeyedHash(context, caller.ipAddress, shardHexDigit);
}

function buildCodeEmail(to: string, code: string): Email {
  return {
    to,
    subject: `${code} is your Clubform code`,
    text: [
      `Your Clubform code is ${code}.`,
      `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone, not even a coach or teammate.`,
      "If you didn't ask for a code, you can ignore this email.",
    ].join('\n\n'),
  };
}

/** Never reads the account, so neither the response nor its latency reveals whether one exists. */
export async function requestSignInCode(
  context: BackendContext,
  caller: PublicCaller,
  { email }: { email: string },
): Promise<null> {
  const emailHash = computeKeyedHash(context, email);
  await consumeRateLimit(context.db, CALLER_SHARD_LIMIT, getCallerShardId(context, caller, email));
  await consumeRateLimit(context.db, ADDRESS_BURST_LIMIT, emailHash);
  await consumeRateLimit(context.db, ADDRESS_DAILY_LIMIT, emailHash);

  const code = generateSignInCode();
  try {
    await context.mailer.send(buildCodeEmail(email, code));
  } catch (error) {
    logger.error('sending a sign-in code failed', error);
    // No code was stored to guess at, and an SMTP outage must not lock the address out for a day.
    await releaseRateLimit(context.db, ADDRESS_BURST_LIMIT, emailHash);
    await releaseRateLimit(context.db, ADDRESS_DAILY_LIMIT, emailHash);
    throw new AppError('email_not_sent', 'the SMTP server did not accept the email', {
      cause: error,
    });
  }
  await storeSignInCode(context, email, code);
  return null;
}
