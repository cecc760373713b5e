import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountNotices } from '@/components/account/AccountNotices';
import { useAccount } from '@/hooks/session/useAccount';
import { useActiveTeam } from '@/hooks/session/useActiveTeam';
import { useLinkAfterSignIn } from '@/hooks/session/useLinkAfterSignIn';
import { usePendingNavigation } from '@/hooks/session/usePendingNavigation';
import { TeamSessionContext, UserContext } from '@/hooks/session/useSession';
import { BackgroundTasks } from './BackgroundTasks';
import { LaunchScreen } from './LaunchScreen';
import { STACK_OPTIONS } from './stackOptions';
import { PendingTeamQueryContext } from './TeamLayout';

/** A route whose guard is false redirects to the first route below whose guard is true. */
export function RootNavigator(): ReactElement {
  const account = useAccount();
  const user = account.status === 'ready' ? account.data : null;
  const { session, pendingQuery } = useActiveTeam(user);
  useLinkAfterSignIn(account);
  usePendingNavigation(session?.team.id);

  if (account.status === 'loading' || account.status === 'error') {
    return <LaunchScreen query={account} />;
  }
  return (
    <UserContext value={user}>
      <TeamSessionContext value={session}>
        <PendingTeamQueryContext value={pendingQuery}>
          <BackgroundTasks user={user} />
          {account.status !== 'signed-out' && <AccountNotices />}
          <Stack screenOptions={STACK_OPTIONS}>
            <Stack.Protected guard={user !== null && user.team_ids.length > 0}>
              <Stack.Screen name="(team)" />
            </Stack.Protected>
            <Stack.Protected guard={user !== null}>
              <Stack.Screen name="join" />
              <Stack.Screen name="account" />
            </Stack.Protected>
            <Stack.Protected guard={account.status === 'not-found'}>
              <Stack.Screen name="welcome" />
            </Stack.Protected>
            <Stack.Protected guard={account.status === 'signed-out'}>
              <Stack.Screen name="sign-in" />
              <Stack.Screen name="sign-up" />
              <Stack.Screen name="reset-password" />
            </Stack.Protected>
          </Stack>
        </PendingTeamQueryContext>
      </TeamSessionContext>
    </UserContext>
  );
}
