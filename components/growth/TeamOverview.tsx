import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import { useTeamOverview } from '@/hooks/growth/useTeamOverview';
import { useToday } from '@/hooks/growth/useToday';
import { PlayerOverviewCard } from './PlayerOverviewCard';

export function TeamOverview(): ReactElement {
  const today = useToday();
  const players = useTeamOverview(today);

  if (players.status !== 'ready')
    return <QueryFallback query={players} skeleton={<RowListSkeleton />} />;
  if (players.data.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        title="No players yet"
        description="Once players join, you'll see how their week is going."
      >
        <Button
          label="Get the invite code"
          variant="secondary"
          size="pill"
          onPress={() => router.navigate('/profile')}
        />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={players.data}
      keyExtractor={(player) => player.member.user_id}
      renderItem={({ item }) => <PlayerOverviewCard {...item} today={today} />}
      contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 4 }}
    />
  );
}
