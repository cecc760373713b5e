import { coachMessageSchema, type CoachMessage } from '@clubform/domain/documents/coachChat';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';

const MESSAGE_PAGE_SIZE = 30;

/** Newest first. Not cached, because a conversation can hold what its user would tell nobody else. */
export function getCoachMessagesQuery(
  teamId: string,
  userId: string,
  analysisId: string,
): LiveQuery<CoachMessage[]> {
  return defineListQuery({
    key: `coach-messages/${analysisId}`,
    teamId,
    schema: coachMessageSchema,
    pageSize: MESSAGE_PAGE_SIZE,
    build: (db) =>
      query(
        collection(db, 'coach_messages'),
        where('team_id', '==', teamId),
        where('user_id', '==', userId),
        where('analysis_id', '==', analysisId),
        orderBy('created_at', 'desc'),
      ),
  });
}
