import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/members/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getMembershipQuery, getTeamQuery } from '@/services/session/sessionQueries';
import { switchTeam } from '@/stores/sessionStore';
import { describeTeam } from './describeTeam';

function TeamRow({ teamId, onClose }: { teamId: string; onClose(): void }): ReactElement {
  const session = useTeamSession();
  const isActive = session.team.id === teamId;
  const team = useLiveQuery(getTeamQuery(teamId));
  // Without it the team cannot open, and an offline user would be left with no team at all.
  const membership = useLiveQuery(getMembershipQuery(teamId, session.user.id));

  if (team.status === 'loading' || membership.status === 'loading') {
    return <RowListSkeleton rowCount={1} />;
  }
  if (team.status !== 'ready' || membership.status !== 'ready') {
    return (
      <ListRow
        label="This team didn't load"
        value="Retry"
        onPress={() => Promise.all([team.refresh(), membership.refresh()])}
      />
    );
  }
  return (
    <ListRow
      leading={
        <Avatar profile={{ userId: teamId, displayName: team.data.name, avatarKey: null }} />
      }
      label={team.data.name}
      description={describeTeam(team.data)}
      trailing={
        isActive ? (
          <View role="img" aria-label="Current">
            <Icon as={CircleCheck} tone="accent-text" />
          </View>
        ) : undefined
      }
      onPress={() => {
        onClose();
        if (!isActive) switchTeam(teamId);
      }}
    />
  );
}

export function TeamSwitcherSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { user } = useTeamSession();
  return (
    <Sheet title="Your teams" {...props}>
      <ListGroup>
        {user.team_ids.map((teamId) => (
          <TeamRow key={teamId} teamId={teamId} onClose={props.onClose} />
        ))}
      </ListGroup>
      <Button
        label={user.account_type === 'coach' ? 'Join or create a team' : 'Join another team'}
        icon={Plus}
        variant="secondary"
        onPress={() => {
          props.onClose();
          router.push('/join');
        }}
      />
    </Sheet>
  );
}
