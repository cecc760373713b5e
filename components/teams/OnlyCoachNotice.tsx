import type { TeamSummary } from '@clubform/domain/operations/teamOperations';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { switchTeam } from '@/stores/sessionStore';

interface OnlyCoachNoticeProps {
  team: TeamSummary;
  onNavigate?(): void;
}

/** Why a coach cannot leave team yet, with the two ways to change that. */
export function OnlyCoachNotice({ team, onNavigate }: OnlyCoachNoticeProps): ReactElement {
  function openTeamScreen(path: string): void {
    onNavigate?.();
    switchTeam(team.id, path);
  }

  return (
    <View className="gap-3">
      <Notice
        icon={TriangleAlert}
        tone="warning"
        message={`You're the only coach of ${team.name}. Make someone else a coach, or delete the team, first.`}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Choose a coach"
          variant="secondary"
          size="pill"
          onPress={() => openTeamScreen('/team/members')}
        />
        <Button
          label="Team settings"
          variant="secondary"
          size="pill"
          onPress={() => openTeamScreen('/team/settings')}
        />
      </View>
    </View>
  );
}
