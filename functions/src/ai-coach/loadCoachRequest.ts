import { analysisSchema } from '@clubform/domain/documents/analysis';
import { coachMessageSchema, getCoachSessionId } from '@clubform/domain/documents/coachChat';
import { memberSchema } from '@clubform/domain/documents/team';
import { videoSchema, type Video } from '@clubform/domain/documents/video';
import { AppError } from '@clubform/domain/errors';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { findDocument, listDocuments } from '../core/documents';
import type { CoachRequest, CoachTurn, EarlierClip } from './coachModel';

const HISTORY_MESSAGE_COUNT = 20;
const EARLIER_CLIP_COUNT = 5;

async function listHistory(db: Firestore, sessionId: string): Promise<CoachTurn[]> {
  const newestFirst = await listDocuments(
    db
      .collection('coach_messages')
      .where('session_id', '==', sessionId)
      .orderBy('created_at', 'desc')
      .limit(HISTORY_MESSAGE_COUNT),
    coachMessageSchema,
  );
  return newestFirst.reverse();
}

async function listEarlierClips(db: Firestore, video: Video): Promise<EarlierClip[]> {
  const earlierVideos = await listDocuments(
    db
      .collection('videos')
      .where('team_id', '==', video.team_id)
      .where('owner_id', '==', video.owner_id)
      .where('movement_key', '==', video.movement_key)
      .where('status', '==', 'analyzed')
      .orderBy('practiced_on', 'desc')
      .orderBy('created_at', 'desc')
      .startAfter(video.practiced_on, new Date(video.created_at))
      .limit(EARLIER_CLIP_COUNT),
    videoSchema,
  );
  const clips = await Promise.all(
    earlierVideos.map(async ({ id, practiced_on }) => {
      const analysis = await findDocument(db.doc(`analyses/${id}`), analysisSchema);
      if (analysis === null || analysis.error !== null) return [];
      return {
        practicedOn: practiced_on,
        score: analysis.score,
        checkpoints: analysis.checkpoints,
      };
    }),
  );
  return clips.flat();
}

async function listMemberNames(db: Firestore, teamId: string): Promise<string[]> {
  const members = await listDocuments(db.collection(`teams/${teamId}/members`), memberSchema);
  return members.map((member) => member.display_name);
}

/** The caller has checked that userId belongs to the video's team. */
export async function loadCoachRequest(
  { db, coachModel }: BackendContext,
  userId: string,
  video: Video,
  question: string,
): Promise<CoachRequest> {
  const [analysis, history, earlierClips, privateNames] = await Promise.all([
    findDocument(db.doc(`analyses/${video.id}`), analysisSchema),
    listHistory(db, getCoachSessionId(video.id, userId)),
    listEarlierClips(db, video),
    coachModel.isExternal ? listMemberNames(db, video.team_id) : [],
  ]);
  if (analysis === null) {
    throw new AppError('analysis_required', `video ${video.id} has no analysis`);
  }
  const isOwnClip = video.owner_id === userId;
  return {
    question,
    history,
    clip: { movementLabel: video.movement_label, analysis, isOwnClip, earlierClips },
    privateNames,
  };
}
