import type { Video } from '@clubform/domain/documents/video';
import { Stack, useLocalSearchParams } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { navigateBack } from '@/components/ui/navigateBack';
import { OfflineBanner } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { LinkedVideoFallback } from '@/components/videos/LinkedVideoFallback';
import { useLinkedVideo } from '@/hooks/analysis/useLinkedVideo';
import { useVideoAnalysis } from '@/hooks/analysis/useVideoAnalysis';
import { Comparison } from './Comparison';

const SKELETON = (
  <Skeleton className="gap-4 px-5 pt-1">
    <View className="flex-row gap-2">
      <SkeletonBlock className="h-72 flex-1" />
      <SkeletonBlock className="h-72 flex-1" />
    </View>
    <SkeletonBlock className="h-11 w-36 self-center rounded-full" />
    <SkeletonBlock className="h-40 rounded-2xl" />
  </Skeleton>
);

/** Of two results that are not both ready, a failure takes precedence over the other's loading. */
function selectUnready<Result extends { status: string }>(first: Result, second: Result): Result {
  if (second.status === 'ready') return first;
  return first.status === 'ready' || first.status === 'loading' ? second : first;
}

function NotComparableState({ reason }: { reason: string }): ReactElement {
  return (
    <EmptyState icon={Columns2} title="These clips can't be compared" description={reason}>
      <Button label="Go back" variant="secondary" size="pill" onPress={navigateBack} />
    </EmptyState>
  );
}

function VideoPair({ first, second }: Record<'first' | 'second', Video>): ReactElement {
  const firstQuery = useVideoAnalysis(first);
  const secondQuery = useVideoAnalysis(second);
  const unscoredState = <NotComparableState reason="Both clips need a score first." />;

  if (first.movement_key !== second.movement_key)
    return <NotComparableState reason="Pick two clips of the same movement." />;
  if (first.score === null || second.score === null || !first.rendition || !second.rendition)
    return unscoredState;
  if (firstQuery.status !== 'ready' || secondQuery.status !== 'ready')
    return <QueryFallback query={selectUnready(firstQuery, secondQuery)} skeleton={SKELETON} />;
  if (firstQuery.data.error !== null || secondQuery.data.error !== null) return unscoredState;
  return (
    <>
      <OfflineBanner />
      <Comparison
        key={`${first.id}/${second.id}`}
        firstClip={{ video: first, rendition: first.rendition, analysis: firstQuery.data }}
        secondClip={{ video: second, rendition: second.rendition, analysis: secondQuery.data }}
      />
    </>
  );
}

/** /compare?first=<videoId>&second=<videoId> */
export function CompareScreen(): ReactElement {
  const params = useLocalSearchParams();
  const first = useLinkedVideo(params.first);
  const second = useLinkedVideo(params.second);
  return (
    <Screen>
      {/* A swipe from anywhere to go back would take the scrubber's drags. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <StackHeader
        title="Compare"
        subtitle={first.status === 'ready' ? first.data.movement_label : undefined}
      />
      {first.status === 'ready' && second.status === 'ready' ? (
        <VideoPair first={first.data} second={second.data} />
      ) : (
        <LinkedVideoFallback linkedVideo={selectUnready(first, second)} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
