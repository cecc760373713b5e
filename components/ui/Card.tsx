import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/classNames';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View className={cn('rounded-2xl border border-border bg-card p-4', className)} {...props} />
  );
}
