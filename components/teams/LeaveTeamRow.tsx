import { getErrorCode } from '@clubform/domain/errors';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useOperation } from '@/hooks/queries/useOperation';
import { useTeamSession } from '@/hooks/session/useSession';
import { useOpenNextTeam } from '@/hooks/teams/useOpenNextTeam';
import { OnlyCoachNotice } from './OnlyCoachNotice';

function LeaveTeamForm({ onClose }: { onClose(): void }): ReactElement {
  const { team } = useTeamSession();
  const [shouldDeleteContent, setShouldDeleteContent] = useState(false);
  const leave = useOperation('leaveTeam', { onSuccess: useOpenNextTeam() });

  if (getErrorCode(leave.error) === 'only_coach') {
    return <OnlyCoachNotice team={team} onNavigate={onClose} />;
  }
  return (
    <>
      <Text tone="muted">
        You'll lose access to the timeline, videos and messages of {team.name}. You'll need an
        invite code to come back.
      </Text>
      <ListGroup>
        <SwitchRow
          label="Delete what I shared"
          description={
            shouldDeleteContent
              ? 'Your posts, clips, comments and practice log here are deleted for good. Messages stay.'
              : 'Your posts, clips and comments stay with the team. You can delete them later in Account.'
          }
          isOn={shouldDeleteContent}
          onChange={setShouldDeleteContent}
        />
      </ListGroup>
      <View className="gap-2">
        <SubmitButton
          label={shouldDeleteContent ? 'Leave and delete' : 'Leave team'}
          variant="danger"
          mutation={leave}
          onPress={() => leave.mutate({ teamId: team.id, shouldDeleteContent })}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </View>
    </>
  );
}

export function LeaveTeamRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow icon={DoorOpen} label="Leave team" onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} title="Leave this team?" onClose={closeSheet}>
        <LeaveTeamForm onClose={closeSheet} />
      </Sheet>
    </>
  );
}
