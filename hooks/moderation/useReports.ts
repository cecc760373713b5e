import type { Report } from '@clubform/domain/documents/report';
import { getReportsQuery, type ReportFilter } from '@/services/moderation/reportQueries';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

/** Stays "loading" for a player, who may read no report. */
export function useReports(filter: ReportFilter): QueryResult<Report[]> {
  const { user, team, isCoach } = useTeamSession();
  return useLiveQuery(isCoach ? getReportsQuery(team.id, user.id, filter) : null);
}

/** "3", or "25+" when there is a further page; undefined while loading and for a player. */
export function useOpenReportCountLabel(): string | undefined {
  const reports = useReports('open');
  if (reports.status !== 'ready') return undefined;
  return `${reports.data.length}${reports.hasMore ? '+' : ''}`;
}
