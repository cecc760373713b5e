import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import type { QueryResult } from '@/hooks/queries/useLiveQuery';
import { Logo } from './Logo';

/** Shown while query, the account or the team, has neither a cached nor a live result. */
export function LaunchScreen({ query }: { query: QueryResult<unknown> }): ReactElement {
  return (
    <Screen>
      {query.status === 'error' ? (
        <ErrorState error={query.error} onRetry={query.refresh} />
      ) : (
        <View className="flex-1 items-center justify-center gap-6">
          <Logo size={88} />
          <Spinner />
        </View>
      )}
    </Screen>
  );
}
