import { getCoachSessionId } from '@clubform/domain/documents/coachChat';
import type { Video } from '@clubform/domain/documents/video';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { createNotFoundError } from '../core/documents';
import { requireTeamMember } from '../core/membership';
import type { CoachAnswer } from './coachModel';

/** A question and its answer. */
export interface Exchange {
  userId: string;
  video: Video;
  questionId: string;
  question: string;
  answer: CoachAnswer;
}

export function getAnswerReference(
  db: Firestore,
  userId: string,
  questionId: string,
): DocumentReference {
  return db.doc(`coach_messages/${userId}_${questionId}_answer`);
}

/** Writes both messages or neither, and nothing when questionId already has an answer. */
export async function saveExchange(
  db: Firestore,
  { userId, video, questionId, question, answer }: Exchange,
): Promise<void> {
  const sessionId = getCoachSessionId(video.id, userId);
  const sessionReference = db.doc(`coach_sessions/${sessionId}`);
  const questionReference = db.doc(`coach_messages/${userId}_${questionId}_question`);
  const answerReference = getAnswerReference(db, userId, questionId);
  const ownership = { analysis_id: video.id, user_id: userId, team_id: video.team_id };
  const messageFields = { ...ownership, session_id: sessionId, question_id: questionId };
  // Read outside the transaction, so that concurrent questions do not contend on the session.
  const isNewSession = !(await sessionReference.get()).exists;

  await db.runTransaction(async (transaction) => {
    // The video or the membership may have been deleted while the model was answering.
    await requireTeamMember(db, video.team_id, userId, transaction);
    if (!(await transaction.get(db.doc(`analyses/${video.id}`))).exists) {
      throw createNotFoundError();
    }
    if ((await transaction.get(answerReference)).exists) return;

    const askedAt = Timestamp.now();
    if (isNewSession) {
      transaction.set(sessionReference, { id: sessionId, ...ownership, created_at: askedAt });
    }
    transaction.create(questionReference, {
      id: questionReference.id,
      ...messageFields,
      role: 'user',
      body: question,
      topic: answer.topic,
      moments: [],
      suggested_questions: [],
      subject: null,
      created_at: askedAt,
    });
    transaction.create(answerReference, {
      id: answerReference.id,
      ...messageFields,
      role: 'assistant',
      ...answer,
      // created_at orders the conversation, so the answer's must exceed the question's.
      created_at: Timestamp.fromMillis(askedAt.toMillis() + 1),
    });
  });
}
