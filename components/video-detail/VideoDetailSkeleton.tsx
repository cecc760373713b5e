import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function VideoDetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="aspect-[10/8] rounded-none" />
      <View className="gap-4 p-5">
        <SkeletonBlock className="h-1.5" />
        <SkeletonBlock className="h-11 w-36 self-center rounded-full" />
        <SkeletonBlock className="h-28 rounded-2xl" />
        <SkeletonBlock className="h-11" />
      </View>
    </Skeleton>
  );
}

export function ScoreCardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[118px] rounded-2xl" />
    </Skeleton>
  );
}

export function FindingsSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="mt-1 h-5 w-28" />
      <SkeletonBlock className="h-44 rounded-2xl" />
      <SkeletonBlock className="h-32 rounded-2xl" />
    </Skeleton>
  );
}
