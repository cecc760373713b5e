import type { Report } from '@clubform/domain/documents/report';
import { getReportsQuery, type ReportFilter } from '@/services/moderation/reportQueries';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

/** Stays "loading" for a player, who may read no report. */
export function useReports(filter: ReportFilter): QueryResult<Report[]> {
  const { user, team, isCoach } = useTeamSession();
  return useLiveQuery(isCoach ? getReportsQuery(team.id, user.id, filter) : null);
}

/** The number of open reports in the loaded pages; null while loading and for a player. */
export function useOpenReportCount(): number | null {
  const reports = useReports('open');
  return reports.status === 'ready' ? reports.data.length : null;
}
