import { getErrorCode } from '@clubform/domain/errors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { QueryResult } from '@/hooks/queries/useLiveQuery';

/** Smaller than QueryFallback, because the post or video above it has loaded. */
export function CommentsFallback({ query }: { query: QueryResult<unknown> }): ReactElement {
  if (query.status === 'loading') {
    return (
      <View className="-mx-5">
        <RowListSkeleton rowCount={2} />
      </View>
    );
  }
  if (query.status === 'error' && getErrorCode(query.error) === 'offline') {
    return <Text tone="muted">Comments load when you're back online.</Text>;
  }
  return (
    <View className="flex-row items-center gap-3">
      <Text tone="muted" className="flex-1">
        The comments didn't load.
      </Text>
      <Button label="Retry" variant="secondary" size="pill" onPress={query.refresh} />
    </View>
  );
}
