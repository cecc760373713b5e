import type { TeamSummary } from '@clubform/domain/operations/teamOperations';
import { SPORTS } from '@clubform/domain/sports';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ErrorState } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useTeamList } from '@/hooks/teams/useTeamList';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';

function FormerTeamList(): ReactElement {
  const { callOperation } = useServices();
  const teams = useTeamList('listFormerTeams');
  const [selectedTeam, setSelectedTeam] = useState<TeamSummary | null>(null);

  async function deleteContent(teamId: string): Promise<void> {
    await callOperation('deleteFormerTeamContent', { teamId });
    showToast("We're deleting what you shared.");
    await teams.refetch();
  }

  if (teams.isPending) return <RowListSkeleton rowCount={2} />;
  if (teams.isError) return <ErrorState error={teams.error} onRetry={() => teams.refetch()} />;
  if (teams.data.length === 0) {
    return (
      <EmptyState
        icon={History}
        title="Nothing left behind"
        description="If you leave a team and your posts and clips stay, you can delete them here."
      />
    );
  }
  return (
    <ScrollContent>
      <Text tone="muted">These teams can still see what you shared while you were a member.</Text>
      <ListGroup>
        {teams.data.map((team) => (
          <ListRow
            key={team.id}
            label={team.name}
            description={SPORTS[team.sport].name}
            trailing={<Icon as={Trash} tone="danger" />}
            onPress={() => setSelectedTeam(team)}
          />
        ))}
      </ListGroup>
      {selectedTeam && (
        <ConfirmSheet
          isOpen
          title="Delete what you shared?"
          message={`Your posts, clips, comments and practice log in ${selectedTeam.name} will be deleted for good. Messages stay.`}
          confirmLabel="Delete my content"
          onConfirm={() => deleteContent(selectedTeam.id)}
          onClose={() => setSelectedTeam(null)}
        />
      )}
    </ScrollContent>
  );
}

export function FormerTeamsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Former teams" />
      <FormerTeamList />
    </Screen>
  );
}
