import type { ReactElement } from 'react';
import { StackHeader } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getMemberListQuery } from '@/services/teams/teamQueries';
import { MemberList } from './MemberList';

export function MembersScreen(): ReactElement {
  const { team } = useTeamSession();
  const members = useLiveQuery(getMemberListQuery(team.id));
  return (
    <Screen avoidsKeyboard>
      <StackHeader title="Members" subtitle={team.name} />
      {members.status === 'ready' ? (
        <MemberList members={members.data} />
      ) : (
        <QueryFallback query={members} skeleton={<RowListSkeleton />} />
      )}
    </Screen>
  );
}
