import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function PostSkeleton({ postCount }: { postCount: number }): ReactElement {
  return (
    <Skeleton className="gap-3 px-5">
      {range(postCount).map((index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-9 w-9 rounded-full" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-2/5" />
              <SkeletonBlock className="h-3 w-3/5" />
            </View>
          </View>
          <SkeletonBlock className="h-3.5 w-full" />
          <SkeletonBlock className={index === 0 ? 'aspect-[3/2] w-full' : 'h-3.5 w-3/4'} />
          <SkeletonBlock className="h-8 w-48 rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}
