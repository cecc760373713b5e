import { userSchema } from '@clubform/domain/documents/user';
import { MAX_DAILY_QUESTION_COUNT } from '@clubform/domain/limits';
import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { SAMPLE_SQUAT_ANALYSIS } from '../../dev/seed/sampleSquatAnalysis';
import { buildVideo } from '../../dev/seed/documentBuilders';
import { getDailyQuota, reserveQuestion } from '../../functions/src/ai-coach/questionQuota';

export function buildCoachRequest(question, { history = [], ...clipFields } = {}) {
  const clip = {
    movementLabel: 'Squat',
    analysis: SAMPLE_SQUAT_ANALYSIS,
    isOwnClip: true,
    earlierClips: [],
    ...clipFields,
  };
  return { question, history, clip, privateNames: [] };
}

/** Stores a video without media, and SAMPLE_SQUAT_ANALYSIS as its analysis. Returns its id. */
export async function storeAnalyzedVideo(db, videoFields) {
  const video = buildVideo({
    status: 'analyzed',
    score: SAMPLE_SQUAT_ANALYSIS.score,
    ...videoFields,
  });
  const { id, team_id, owner_id } = video;
  await db.doc(`analyses/${id}`).set({
    ...SAMPLE_SQUAT_ANALYSIS,
    id,
    video_id: id,
    team_id,
    owner_id,
    model: 'fixture',
    keypoints_key: null,
    detected_people: null,
    created_at: Timestamp.now(),
  });
  await db.doc(`videos/${id}`).set(video);
  return id;
}

export async function consumeQuestions(db, userId, count = MAX_DAILY_QUESTION_COUNT) {
  const user = userSchema.parse((await db.doc(`users/${userId}`).get()).data());
  const quota = getDailyQuota(db, user);
  for (const index of range(count)) await reserveQuestion(quota, `consumed-${index}`);
}
