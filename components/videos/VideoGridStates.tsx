import { range } from 'es-toolkit';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useTeamSession } from '@/hooks/session/useSession';
import type { VideoFilter } from '@/services/videos/videoQueries';

export function VideoGridSkeleton(): ReactElement {
  return (
    <Skeleton className="flex-row flex-wrap px-3.5 pt-1">
      {range(4).map((index) => (
        <View key={index} className="w-1/2 gap-2 px-1.5 pb-4">
          <SkeletonBlock className="aspect-square w-full" />
          <SkeletonBlock className="h-3.5 w-3/5" />
          <SkeletonBlock className="h-3 w-2/5" />
        </View>
      ))}
    </Skeleton>
  );
}

export function EmptyVideoGrid({ filter }: { filter: VideoFilter }): ReactElement {
  const { isCoach } = useTeamSession();
  if (filter.needsFeedback) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="You're all caught up"
        description="No clip is waiting for a coach's comment."
      />
    );
  }
  if (isCoach && filter.ownerId !== null) {
    return <EmptyState icon={Clapperboard} title="No clips from this player yet" />;
  }
  return (
    <EmptyState
      icon={Clapperboard}
      title="No clips yet"
      description={
        isCoach
          ? "Your players' clips show up here with their scores, ready for your feedback."
          : 'Film a few reps to get a score, your strengths and what to work on next.'
      }
    >
      <Button
        label="Upload your first clip"
        variant="tinted"
        size="pill"
        onPress={() => router.push('/upload')}
      />
    </EmptyState>
  );
}
