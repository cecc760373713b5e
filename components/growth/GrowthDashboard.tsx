import type { PracticeSummary } from '@clubform/domain/documents/practiceSummary';
import {
  computeStreak,
  computeTotalMinutes,
  mergeSummaries,
} from '@clubform/domain/growth/practiceDays';
import { listMovementHistories } from '@clubform/domain/growth/scores';
import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollContent } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useToday } from '@/hooks/growth/useToday';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getSummariesQuery } from '@/services/growth/growthQueries';
import { MonthHeatmap } from './MonthHeatmap';
import { PersonalBests } from './PersonalBests';
import { RecentPractice } from './RecentPractice';
import { StatCard } from './StatCard';
import { WeeklyCharts } from './WeeklyCharts';

function DashboardSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3 px-5 pt-1">
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-24 flex-1 rounded-2xl" />
        <SkeletonBlock className="h-24 flex-1 rounded-2xl" />
      </View>
      <SkeletonBlock className="h-11" />
      <SkeletonBlock className="h-52 rounded-2xl" />
    </Skeleton>
  );
}

function Dashboard({
  userId,
  summaries,
}: {
  userId: string;
  summaries: PracticeSummary[];
}): ReactElement {
  const today = useToday();
  const days = useMemo(() => mergeSummaries(summaries), [summaries]);
  const histories = useMemo(() => listMovementHistories(days), [days]);
  const streak = useMemo(() => computeStreak(days, today), [days, today]);
  return (
    <ScrollContent>
      <View className="flex-row flex-wrap gap-3">
        <StatCard
          icon={Flame}
          label="Current streak"
          value={streak}
          unit={streak === 1 ? 'day' : 'days'}
        />
        <StatCard
          icon={Timer}
          label="Total practice"
          value={computeTotalMinutes(days)}
          unit="min"
        />
      </View>
      <WeeklyCharts days={days} histories={histories} today={today} />
      <MonthHeatmap days={days} today={today} />
      <PersonalBests histories={histories} />
      <RecentPractice userId={userId} />
    </ScrollContent>
  );
}

interface GrowthDashboardProps {
  userId: string;
  emptyState: ReactElement;
}

export function GrowthDashboard({ userId, emptyState }: GrowthDashboardProps): ReactElement {
  const { team } = useTeamSession();
  const summaries = useLiveQuery(getSummariesQuery(team.id, userId));
  if (summaries.status !== 'ready') {
    return <QueryFallback query={summaries} skeleton={<DashboardSkeleton />} />;
  }
  if (summaries.data.length === 0) return emptyState;
  return <Dashboard userId={userId} summaries={summaries.data} />;
}
