import { userSchema, type User } from '@clubform/domain/documents/user';
import type { CoachStatus } from '@clubform/domain/operations/coachOperations';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { requireDocument } from '../core/documents';
import type { Caller } from '../core/operationHandler';
import type { CoachModel } from './coachModel';
import { countRemainingQuestions, getDailyQuota } from './questionQuota';

export function isConsentRequired(coachModel: CoachModel, user: User): boolean {
  return coachModel.isExternal && user.coach_model_consent_at === null;
}

export async function getCoachStatus(
  { db, coachModel }: BackendContext,
  { userId }: Caller,
): Promise<CoachStatus> {
  const user = await requireDocument(db.doc(`users/${userId}`), userSchema);
  const quota = getDailyQuota(db, user);
  return {
    remainingQuestionCount: await countRemainingQuestions(quota),
    resetsAtMs: quota.resetsAtMs,
    isExternalModel: coachModel.isExternal,
    isConsentRequired: isConsentRequired(coachModel, user),
  };
}

export async function giveCoachConsent(
  context: BackendContext,
  caller: Caller,
): Promise<CoachStatus> {
  const status = await getCoachStatus(context, caller);
  if (status.isConsentRequired) {
    await context.db
      .doc(`users/${caller.userId}`)
      .update({ coach_model_consent_at: FieldValue.serverTimestamp() });
  }
  return { ...status, isConsentRequired: false };
}

export async function withdrawCoachConsent(
  context: BackendContext,
  caller: Caller,
): Promise<CoachStatus> {
  const status = await getCoachStatus(context, caller);
  await context.db.doc(`users/${caller.userId}`).update({ coach_model_consent_at: null });
  return { ...status, isConsentRequired: status.isExternalModel };
}
