import { matchesTeamName } from '@clubform/domain/documents/team';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useOperation } from '@/hooks/queries/useOperation';
import { useTeamSession } from '@/hooks/session/useSession';
import { useOpenNextTeam } from '@/hooks/teams/useOpenNextTeam';

export function DeleteTeamForm(): ReactElement {
  const { team } = useTeamSession();
  const [typedName, setTypedName] = useState('');
  const deletion = useOperation('deleteTeam', { onSuccess: useOpenNextTeam() });

  return (
    <>
      <Text tone="muted">
        Every member's posts, clips, analyses, messages and practice logs in{' '}
        <Text variant="strong">{team.name}</Text> will be deleted. This can't be undone.
      </Text>
      <TextField
        label="Type the team's name to confirm"
        value={typedName}
        autoCorrect={false}
        onChangeText={setTypedName}
      />
      <ErrorNotice error={deletion.error} />
      <Button
        label="Delete team"
        variant="danger"
        disabled={!matchesTeamName(typedName, team.name)}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate({ teamId: team.id, typedName })}
      />
    </>
  );
}
