import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useTeamSession } from '@/hooks/session/useSession';
import { describeTeam } from './describeTeam';
import { TeamInvitePanel } from './TeamInvitePanel';
import { TeamSwitcherSheet } from './TeamSwitcherSheet';

export function TeamCard(): ReactElement {
  const { team, isCoach } = useTeamSession();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-32">
          <Text variant="subheading">{team.name}</Text>
          <Text variant="caption" tone="muted">
            {describeTeam(team)}
          </Text>
        </View>
        <Chip
          label="Switch"
          aria-label="Switch team"
          icon={ArrowLeftRight}
          onPress={() => setIsSwitcherOpen(true)}
        />
      </View>
      {isCoach && <TeamInvitePanel />}
      <TeamSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </Card>
  );
}
