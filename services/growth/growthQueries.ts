import { practiceLogSchema, type PracticeLog } from '@clubform/domain/documents/practiceLog';
import {
  practiceSummarySchema,
  type PracticeSummary,
} from '@clubform/domain/documents/practiceSummary';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';

const LOG_PAGE_SIZE = 7;

/** One document per year in which userId practiced. */
export function getSummariesQuery(teamId: string, userId: string): LiveQuery<PracticeSummary[]> {
  return defineListQuery({
    key: `practice-summaries?user=${userId}`,
    teamId,
    schema: practiceSummarySchema,
    isCached: true,
    build: (db) =>
      query(
        collection(db, 'practice_summaries'),
        where('team_id', '==', teamId),
        where('user_id', '==', userId),
      ),
  });
}

/** Every member's summaries of year and the year before. Coaches only. */
export function getTeamSummariesQuery(teamId: string, year: number): LiveQuery<PracticeSummary[]> {
  return defineListQuery({
    key: `practice-summaries?year=${year}`,
    teamId,
    schema: practiceSummarySchema,
    build: (db) =>
      query(
        collection(db, 'practice_summaries'),
        where('team_id', '==', teamId),
        where('year', 'in', [year - 1, year]),
      ),
  });
}

export function getPracticeLogsQuery(teamId: string, userId: string): LiveQuery<PracticeLog[]> {
  return defineListQuery({
    key: `practice-logs?user=${userId}`,
    teamId,
    schema: practiceLogSchema,
    pageSize: LOG_PAGE_SIZE,
    isCached: true,
    build: (db) =>
      query(
        collection(db, 'practice_logs'),
        where('team_id', '==', teamId),
        where('user_id', '==', userId),
        orderBy('practiced_on', 'desc'),
        orderBy('created_at', 'desc'),
      ),
  });
}
