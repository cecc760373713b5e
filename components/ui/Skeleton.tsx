import { range } from 'es-toolkit';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { cn } from '@/lib/classNames';

const PULSE_DURATION_MS = 800;

/** Pulses the SkeletonBlocks inside it, and announces "Loading" once. */
export function Skeleton({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View role="progressbar" aria-label="Loading" accessible style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={cn('rounded-xl bg-raised', className)} />;
}

/** The loading state of a list of people, threads or notifications. */
export function RowListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton className="gap-5 px-5 py-3">
      {range(rowCount).map((index) => (
        <View key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-2/5" />
            <SkeletonBlock className="h-3 w-4/5" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
