import type { Member } from '@clubform/domain/documents/team';
import { compact } from 'es-toolkit';
import MessageSquareDashed from 'lucide-react-native/icons/message-square-dashed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useTeamSession } from '@/hooks/session/useSession';
import { getFirstPlayersQuery } from '@/services/videos/playerQueries';
import type { VideoFilter } from '@/services/videos/videoQueries';
import { PlayerSearchSheet } from './PlayerSearchSheet';
import { getShortName } from './shortNames';

interface VideoFilterBarProps {
  filter: VideoFilter;
  onChange(filter: VideoFilter): void;
}

/** The coach's filters. A large team shows its first players, and a search for the others. */
export function VideoFilterBar({ filter, onChange }: VideoFilterBarProps): ReactElement {
  const query = useLiveQuery(getFirstPlayersQuery(useTeamSession().team.id));
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [foundPlayer, setFoundPlayer] = useState<Member | null>(null);
  const firstPlayers = query.status === 'ready' ? query.data : [];
  const otherPlayers = firstPlayers.filter((player) => player.user_id !== foundPlayer?.user_id);
  const displayNames = compact([foundPlayer, ...otherPlayers]).map((player) => player.display_name);

  function renderPlayerChip({ user_id, display_name }: Member): ReactElement {
    return (
      <Chip
        key={user_id}
        label={getShortName(display_name, displayNames)}
        className="max-w-40"
        isSelected={filter.ownerId === user_id}
        onPress={() => onChange({ ...filter, ownerId: user_id })}
      />
    );
  }

  function selectFoundPlayer(player: Member): void {
    setFoundPlayer(player);
    setIsSearchOpen(false);
    onChange({ ...filter, ownerId: player.user_id });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label="Needs feedback"
          icon={MessageSquareDashed}
          selectedVariant="tinted"
          isSelected={filter.needsFeedback}
          onPress={() => onChange({ ...filter, needsFeedback: !filter.needsFeedback })}
        />
        <View className="h-5 w-px self-center bg-muted/40" />
        <Chip
          label="All players"
          isSelected={filter.ownerId === null}
          onPress={() => onChange({ ...filter, ownerId: null })}
        />
        {foundPlayer && renderPlayerChip(foundPlayer)}
        {query.status === 'ready' && query.hasMore && (
          <Chip
            label="Find"
            aria-label="Find a player"
            icon={Search}
            onPress={() => setIsSearchOpen(true)}
          />
        )}
        {otherPlayers.map(renderPlayerChip)}
      </ChipRow>
      <PlayerSearchSheet
        isOpen={isSearchOpen}
        onSelect={selectFoundPlayer}
        onClose={() => setIsSearchOpen(false)}
      />
    </>
  );
}
