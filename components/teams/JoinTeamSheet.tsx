import type { TeamSummary } from '@clubform/domain/operations/teamOperations';
import { SPORTS } from '@clubform/domain/sports';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/members/Avatar';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useOperation } from '@/hooks/queries/useOperation';
import { switchTeam } from '@/stores/sessionStore';

interface JoinTeamSheetProps {
  team: TeamSummary;
  code: string;
  onClose(): void;
}

export function JoinTeamSheet({ team, code, onClose }: JoinTeamSheetProps): ReactElement {
  const join = useOperation('joinTeam', { onSuccess: ({ teamId }) => switchTeam(teamId) });
  return (
    <Sheet isOpen title="Is this your team?" onClose={onClose}>
      <View className="flex-row items-center gap-4">
        <Avatar profile={{ userId: team.id, displayName: team.name, avatarKey: null }} size={56} />
        <View className="flex-1">
          <Text variant="heading">{team.name}</Text>
          <Text tone="muted">{SPORTS[team.sport].name}</Text>
        </View>
      </View>
      <Notice
        icon={Lock}
        message="Its players and coaches will see your name and what you share with the team."
      />
      <SubmitButton
        label="Join team"
        mutation={{ error: join.error, isPending: join.isPending || join.isSuccess }}
        onPress={() => join.mutate({ code })}
      />
    </Sheet>
  );
}
