import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { SignOutRow } from '@/components/account/SignOutRow';
import { VerifyEmailCard } from '@/components/account/VerifyEmailCard';
import { UnsentRow } from '@/components/outbox/UnsentRow';
import { LeaveTeamRow } from '@/components/teams/LeaveTeamRow';
import { TeamCard } from '@/components/teams/TeamCard';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useOpenReportCountLabel } from '@/hooks/moderation/useReports';
import { useIsPushEnabled } from '@/hooks/notifications/usePushPermission';
import { useTeamSession } from '@/hooks/session/useSession';
import { AppearanceRow } from './AppearanceRow';
import { ProfileHeader } from './ProfileHeader';

export function ProfileScreen(): ReactElement {
  const { team, isCoach } = useTeamSession();
  const openReportCountLabel = useOpenReportCountLabel();
  const isPushEnabled = useIsPushEnabled();

  return (
    <Screen>
      <OfflineBanner detail="Changes need a connection." />
      <ScrollContent>
        <ProfileHeader />
        <TeamCard />
        <UnsentRow />
        <VerifyEmailCard />
        <ListGroup>
          <ListRow
            icon={UsersRound}
            label="Members"
            value={String(team.member_count)}
            onPress={() => router.push('/team/members')}
          />
          {isCoach && (
            <ListRow
              icon={Flag}
              label="Reports"
              value={openReportCountLabel}
              onPress={() => router.push('/team/reports')}
            />
          )}
          {isCoach && (
            <ListRow
              icon={Settings2}
              label="Team settings"
              onPress={() => router.push('/team/settings')}
            />
          )}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Bell}
            label="Notifications"
            value={isPushEnabled ? 'On' : 'Off'}
            onPress={() => router.push('/settings/notifications')}
          />
          <AppearanceRow />
          <ListRow icon={UserRoundCog} label="Account" onPress={() => router.push('/account')} />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Ban}
            label="Blocked members"
            onPress={() => router.push('/settings/blocked')}
          />
          <ListRow
            icon={ScrollText}
            label="Community rules and help"
            onPress={() => router.push('/account/rules')}
          />
        </ListGroup>
        <ListGroup>
          <LeaveTeamRow />
          <SignOutRow />
          <DeleteAccountRow />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
