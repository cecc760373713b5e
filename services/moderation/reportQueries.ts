import { reportSchema, type Report } from '@clubform/domain/documents/report';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';

const REPORT_PAGE_SIZE = 25;

export type ReportFilter = 'open' | 'closed';

export function getReportsQuery(
  teamId: string,
  coachId: string,
  filter: ReportFilter,
): LiveQuery<Report[]> {
  return defineListQuery({
    key: `reports/${filter}`,
    teamId,
    schema: reportSchema,
    pageSize: REPORT_PAGE_SIZE,
    build: (db) =>
      query(
        collection(db, 'reports'),
        where('team_id', '==', teamId),
        where('status', 'in', filter === 'open' ? ['open'] : ['dismissed', 'removed']),
        // The rules deny a query that could return a report about its own caller.
        where('reported_user_id', '!=', coachId),
        orderBy('created_at', 'desc'),
      ),
  });
}
