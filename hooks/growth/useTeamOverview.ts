import { parseCalendarDate } from '@clubform/domain/dates';
import type { PracticeDays } from '@clubform/domain/documents/practiceSummary';
import type { Member } from '@clubform/domain/documents/team';
import { mergeSummaries } from '@clubform/domain/growth/practiceDays';
import { compareMembers } from '@clubform/domain/memberSearch';
import { groupBy } from 'es-toolkit';
import { getTeamSummariesQuery } from '@/services/growth/growthQueries';
import { getMemberListQuery } from '@/services/teams/teamQueries';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

export interface PlayerPractice {
  member: Member;
  days: PracticeDays;
}

/** The team's players in name order, each with this and last year's practice. */
export function useTeamOverview(today: string): QueryResult<PlayerPractice[]> {
  const { team } = useTeamSession();
  const year = parseCalendarDate(today).getFullYear();
  const members = useLiveQuery(getMemberListQuery(team.id));
  const summaries = useLiveQuery(getTeamSummariesQuery(team.id, year));
  if (members.status !== 'ready') return members;
  if (summaries.status !== 'ready') return summaries;

  const summariesByUserId = groupBy(summaries.data, (summary) => summary.user_id);
  const players = members.data
    .filter((member) => member.role === 'player')
    .sort(compareMembers)
    .map((member) => ({ member, days: mergeSummaries(summariesByUserId[member.user_id] ?? []) }));
  return { ...summaries, data: players };
}
