import type { Member } from '@clubform/domain/documents/team';
import { searchMembers } from '@clubform/domain/memberSearch';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { Avatar } from '@/components/members/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { toMemberProfile } from '@/hooks/members/useMember';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getAllPlayersQuery } from '@/services/videos/playerQueries';

/** A sheet's content is not virtualized, so the search narrows a long list. */
const MAX_ROW_COUNT = 30;

function PlayerSearch({ onSelect }: { onSelect(player: Member): void }): ReactElement {
  const query = useLiveQuery(getAllPlayersQuery(useTeamSession().team.id));
  const [searchText, setSearchText] = useState('');
  if (query.status !== 'ready')
    return <QueryFallback query={query} skeleton={<RowListSkeleton />} />;

  const matches = searchMembers(query.data, searchText);
  return (
    <>
      <TextField
        label="Name"
        icon={Search}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
        hint={
          matches.length > MAX_ROW_COUNT
            ? `Type a name to search all ${query.data.length} players.`
            : undefined
        }
      />
      {matches.length === 0 ? (
        <Text tone="muted">No player has that name.</Text>
      ) : (
        <ListGroup>
          {matches.slice(0, MAX_ROW_COUNT).map((player) => (
            <ListRow
              key={player.user_id}
              label={player.display_name}
              description={player.position ?? undefined}
              leading={<Avatar profile={toMemberProfile(player)} />}
              onPress={() => onSelect(player)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

interface PlayerSearchSheetProps {
  isOpen: boolean;
  onSelect(player: Member): void;
  onClose(): void;
}

export function PlayerSearchSheet({
  onSelect,
  ...sheetProps
}: PlayerSearchSheetProps): ReactElement {
  return (
    <Sheet title="Find a player" {...sheetProps}>
      <PlayerSearch onSelect={onSelect} />
    </Sheet>
  );
}
