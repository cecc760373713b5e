import { practiceLogSchema, type PracticeLog } from '@clubform/domain/documents/practiceLog';
import {
  practiceSummarySchema,
  summaryVideoSchema,
  type PracticeDay,
} from '@clubform/domain/documents/practiceSummary';
import { videoSchema, type Video } from '@clubform/domain/documents/video';
import { omit, sortBy, sumBy } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { findDocument, listDocuments } from '../core/documents';

export interface DayAddress {
  teamId: string;
  userId: string;
  date: string;
}

function buildPracticeDay(logs: PracticeLog[], videos: Video[]): PracticeDay | undefined {
  const uploadedVideos = videos.filter((video) => video.status !== 'uploading');
  if (logs.length === 0 && uploadedVideos.length === 0) return undefined;
  return {
    minutes: sumBy(logs, (log) => log.minutes),
    videos: sortBy(uploadedVideos, ['created_at']).map((video) => summaryVideoSchema.parse(video)),
  };
}

/** Recomputes one day of a summary from the stored documents, so order and repeats do not matter. */
export async function summarizeDay(db: Firestore, address: DayAddress): Promise<void> {
  const { teamId, userId, date } = address;
  const year = Number(date.slice(0, 4));
  const reference = db.doc(`practice_summaries/${teamId}_${userId}_${year}`);

  function selectDay(collectionId: string, userField: string): Query {
    return db
      .collection(collectionId)
      .where('team_id', '==', teamId)
      .where(userField, '==', userId)
      .where('practiced_on', '==', date);
  }

  await db.runTransaction(async (transaction) => {
    const summary = await findDocument(reference, practiceSummarySchema, transaction);
    // The summary's lock orders concurrent runs. Locking the videos would stall their analysis.
    const [logs, videos] = await Promise.all([
      listDocuments(selectDay('practice_logs', 'user_id'), practiceLogSchema),
      listDocuments(selectDay('videos', 'owner_id'), videoSchema),
    ]);
    const storedDays = summary?.days ?? {};
    const day = buildPracticeDay(logs, videos);
    const days = day ? { ...storedDays, [date]: day } : omit(storedDays, [date]);
    if (Object.keys(days).length === 0) transaction.delete(reference);
    else transaction.set(reference, { team_id: teamId, user_id: userId, year, days });
  });
}
