import { userSchema } from '@clubform/domain/documents/user';
import { videoSchema } from '@clubform/domain/documents/video';
import { AppError } from '@clubform/domain/errors';
import type { CoachStatus } from '@clubform/domain/operations/coachOperations';
import type { OperationInput } from '@clubform/domain/operations/operations';
import type { BackendContext } from '../core/backendContext';
import { requireDocument } from '../core/documents';
import { requireTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import type { CoachRequest } from './coachModel';
import { getCoachStatus, isConsentRequired } from './coachStatus';
import { loadCoachRequest } from './loadCoachRequest';
import { getDailyQuota, releaseQuestion, reserveQuestion } from './questionQuota';
import { getAnswerReference, saveExchange, type Exchange } from './saveExchange';

async function answerWithModel(
  { db, coachModel }: BackendContext,
  request: CoachRequest,
  exchange: Omit<Exchange, 'answer'>,
): Promise<void> {
  const user = await requireDocument(db.doc(`users/${exchange.userId}`), userSchema);
  if (isConsentRequired(coachModel, user)) {
    throw new AppError('consent_required', `user ${user.id} has no coach_model_consent_at`);
  }
  const quota = getDailyQuota(db, user);
  await reserveQuestion(quota, exchange.questionId);
  try {
    await saveExchange(db, { ...exchange, answer: await coachModel.answerQuestion(request) });
  } catch (error) {
    await releaseQuestion(quota, exchange.questionId);
    throw error;
  }
}

export async function askCoach(
  context: BackendContext,
  caller: Caller,
  { videoId, questionId, question }: OperationInput<'askCoach'>,
): Promise<CoachStatus> {
  const { db } = context;
  const { userId } = caller;
  const video = await requireDocument(db.doc(`videos/${videoId}`), videoSchema);
  await requireTeamMember(db, video.team_id, userId);
  const isAnswered = (await getAnswerReference(db, userId, questionId).get()).exists;
  if (isAnswered) return getCoachStatus(context, caller);

  const request = await loadCoachRequest(context, userId, video, question);
  const exchange = { userId, video, questionId, question };
  const { findReferral } = await import('./safety/findReferral');
  const referral = findReferral(request);
  // A referral needs neither consent nor quota, and reaches no model.
  if (referral) await saveExchange(db, { ...exchange, answer: referral });
  else await answerWithModel(context, request, exchange);
  return getCoachStatus(context, caller);
}
