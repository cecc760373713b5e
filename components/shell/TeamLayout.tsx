import { Stack } from 'expo-router';
import { createContext, use, type ReactElement } from 'react';
import type { QueryResult } from '@/hooks/queries/useLiveQuery';
import { TeamSessionContext } from '@/hooks/session/useSession';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { LaunchScreen } from './LaunchScreen';
import { STACK_OPTIONS } from './stackOptions';

export const PendingTeamQueryContext = createContext<QueryResult<unknown> | null>(null);

export function TeamLayout(): ReactElement {
  const session = use(TeamSessionContext);
  const pendingQuery = useRequiredContext(PendingTeamQueryContext, 'PendingTeamQueryContext');
  if (!session) return <LaunchScreen query={pendingQuery} />;
  return <Stack screenOptions={STACK_OPTIONS} />;
}
