import { AppError, type ErrorCode } from '@clubform/domain/errors';
import { milliseconds } from 'date-fns';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { findDocument } from './documents';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const counterSchema = z.object({ count: z.number(), expires_at: z.instanceof(Timestamp) });

function getCounterReference(
  db: Firestore,
  limit: RateLimit,
  subjectId: string,
): DocumentReference {
  return db.doc(`rate_limits/${limit.name}_${subjectId}`);
}

/** The user's text for each code says how long to wait. */
function getRefusalCode(remainingMs: number): ErrorCode {
  if (remainingMs <= milliseconds({ minutes: 15 })) return 'rate_limited';
  return remainingMs <= milliseconds({ hours: 1 })
    ? 'rate_limited_for_hour'
    : 'rate_limited_for_day';
}

/**
 * Counts one use by subjectId (a user id, or a hash for a signed-out caller) in a fixed window.
 * Throws an AppError beyond maxCount. A TTL policy on expires_at removes old counters.
 */
export async function consumeRateLimit(
  db: Firestore,
  limit: RateLimit,
  subjectId: string,
): Promise<void> {
  const reference = getCounterReference(db, limit, subjectId);
  await db.runTransaction(async (transaction) => {
    const stored = await findDocument(reference, counterSchema, transaction);
    const counter =
      stored && stored.expires_at.toMillis() > Date.now()
        ? stored
        : { count: 0, expires_at: Timestamp.fromMillis(Date.now() + limit.windowMs) };
    if (counter.count >= limit.maxCount) {
      throw new AppError(
        getRefusalCode(counter.expires_at.toMillis() - Date.now()),
        `${limit.name} exceeds ${limit.maxCount} uses in ${limit.windowMs} ms`,
      );
    }
    transaction.set(reference, { ...counter, count: counter.count + 1, subject_id: subjectId });
  });
}

/** Reverses consumeRateLimit for a use that had no effect. */
export async function releaseRateLimit(
  db: Firestore,
  limit: RateLimit,
  subjectId: string,
): Promise<void> {
  await getCounterReference(db, limit, subjectId).update({ count: FieldValue.increment(-1) });
}
