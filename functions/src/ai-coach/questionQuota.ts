import type { User } from '@clubform/domain/documents/user';
import { AppError } from '@clubform/domain/errors';
import { MAX_DAILY_QUESTION_COUNT } from '@clubform/domain/limits';
import { tz } from '@date-fns/tz';
import { addDays, format, startOfDay } from 'date-fns';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { findDocument } from '../core/documents';

/** One user's allowance for one calendar day in their time zone. */
export interface DailyQuota {
  reference: DocumentReference;
  userId: string;
  resetsAtMs: number;
}

const quotaSchema = z.object({ question_ids: z.array(z.string()) });

export function getDailyQuota(db: Firestore, user: User): DailyQuota {
  const dayStart = startOfDay(Date.now(), { in: tz(user.time_zone) });
  return {
    reference: db.doc(`rate_limits/coachQuestions_${user.id}_${format(dayStart, 'yyyy-MM-dd')}`),
    userId: user.id,
    resetsAtMs: addDays(dayStart, 1).getTime(),
  };
}

async function listQuestionIds(quota: DailyQuota): Promise<string[]> {
  return (await findDocument(quota.reference, quotaSchema))?.question_ids ?? [];
}

export async function countRemainingQuestions(quota: DailyQuota): Promise<number> {
  return Math.max(0, MAX_DAILY_QUESTION_COUNT - (await listQuestionIds(quota)).length);
}

export async function releaseQuestion(quota: DailyQuota, questionId: string): Promise<void> {
  await quota.reference.update({ question_ids: FieldValue.arrayRemove(questionId) });
}

/**
 * Counts questionId once, or throws daily_limit_reached. arrayUnion appends atomically, so the
 * index of questionId decides admission without a transaction for concurrent requests to contend on.
 */
export async function reserveQuestion(quota: DailyQuota, questionId: string): Promise<void> {
  await quota.reference.set(
    {
      subject_id: quota.userId,
      user_id: quota.userId,
      question_ids: FieldValue.arrayUnion(questionId),
      expires_at: Timestamp.fromMillis(quota.resetsAtMs),
    },
    { merge: true },
  );
  const questionIndex = (await listQuestionIds(quota)).indexOf(questionId);
  if (questionIndex >= 0 && questionIndex < MAX_DAILY_QUESTION_COUNT) return;

  await releaseQuestion(quota, questionId);
  throw new AppError(
    'daily_limit_reached',
    `user ${quota.userId} exceeds ${MAX_DAILY_QUESTION_COUNT} questions a day`,
  );
}
