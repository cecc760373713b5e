import { FlashList } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { LoadingFooter } from '@/components/ui/LoadingFooter';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useReports } from '@/hooks/moderation/useReports';
import { useTeamSession } from '@/hooks/session/useSession';
import type { ReportFilter } from '@/services/moderation/reportQueries';
import { ReportCard } from './ReportCard';
import { ResolutionSheet, type PendingResolution } from './ResolutionSheet';

const FILTER_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

const EMPTY_TEXTS = {
  open: {
    title: 'Nothing to review',
    description: 'When someone reports a post, comment, video or message, it shows up here.',
  },
  closed: {
    title: 'No closed reports',
    description: 'Reports that a coach dismisses or acts on move here.',
  },
};

const SKELETON = (
  <Skeleton className="gap-3 px-5">
    <SkeletonBlock className="h-52 rounded-2xl" />
    <SkeletonBlock className="h-52 rounded-2xl" />
  </Skeleton>
);

function ReportList({
  filter,
  onResolve,
}: {
  filter: ReportFilter;
  onResolve(pending: PendingResolution): void;
}): ReactElement {
  const query = useReports(filter);
  const { bottom } = useSafeAreaInsets();

  if (query.status !== 'ready') return <QueryFallback query={query} skeleton={SKELETON} />;
  if (query.data.length === 0) return <EmptyState icon={ShieldCheck} {...EMPTY_TEXTS[filter]} />;
  return (
    <FlashList
      data={query.data}
      keyExtractor={(report) => report.id}
      onEndReached={query.loadMore}
      ListFooterComponent={query.hasMore ? <LoadingFooter /> : null}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottom + 12 }}
      renderItem={({ item: report }) => (
        <ReportCard report={report} onResolve={(resolution) => onResolve({ report, resolution })} />
      )}
    />
  );
}

export function ReportsScreen(): ReactElement {
  const { team, isCoach } = useTeamSession();
  const [filter, setFilter] = useState<ReportFilter>('open');
  const [pending, setPending] = useState<PendingResolution | null>(null);

  return (
    <Screen>
      <StackHeader title="Reports" subtitle={team.name} />
      {isCoach ? (
        <>
          <View className="px-5 pb-3">
            <SegmentedControl<ReportFilter>
              label="Reports to show"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
          </View>
          <ReportList key={filter} filter={filter} onResolve={setPending} />
        </>
      ) : (
        <EmptyState icon={Lock} title="Only coaches can see reports" />
      )}
      {pending && <ResolutionSheet {...pending} onClose={() => setPending(null)} />}
    </Screen>
  );
}
