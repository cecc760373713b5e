import { AppError } from '@clubform/domain/errors';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { findDocument } from './documents';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const counterSchema = z.object({ count: z.number(), expires_at: z.instanceof(Timestamp) });

/**
 * Counts one use by subjectId (a user id, or a hash for a signed-out caller) in a fixed window.
 * Throws rate_limited beyond maxCount. A TTL policy on expires_at removes old counters.
 */
export async function consumeRateLimit(
  db: Firestore,
  limit: RateLimit,
  subjectId: string,
): Promise<void> {
  const reference = db.doc(`rate_limits/${limit.name}_${subjectId}`);
  await db.runTransaction(async (transaction) => {
    const stored = await findDocument(reference, counterSchema, transaction);
    const counter =
      stored && stored.expires_at.toMillis() > Date.now()
        ? stored
        : { count: 0, expires_at: Timestamp.fromMillis(Date.now() + limit.windowMs) };
    if (counter.count >= limit.maxCount) {
      throw new AppError(
        'rate_limited',
        `${limit.name} exceeds ${limit.maxCount} uses in ${limit.windowMs} ms`,
      );
    }
    transaction.set(reference, { ...counter, count: counter.count + 1, subject_id: subjectId });
  });
}
