import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function ChatSkeleton(): ReactElement {
  return (
    <View className="flex-1">
      <Skeleton className="gap-2 px-5 py-6">
        <SkeletonBlock className="h-11 w-2/5 rounded-[20px]" />
        <SkeletonBlock className="h-16 w-3/4 rounded-[20px]" />
        <SkeletonBlock className="h-11 w-1/2 self-end rounded-[20px]" />
        <SkeletonBlock className="h-11 w-3/5 rounded-[20px]" />
      </Skeleton>
    </View>
  );
}
