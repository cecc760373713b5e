import { idSchema } from '@clubform/domain/fields';
import { useLocalSearchParams } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/members/useMember';
import { GrowthDashboard } from './GrowthDashboard';

function PlayerGrowth({ userId }: { userId: string }): ReactElement {
  const player = useMember(userId);
  return (
    <Screen>
      <StackHeader title={player.displayName} subtitle="Growth" />
      <OfflineBanner />
      <GrowthDashboard
        userId={userId}
        emptyState={
          <EmptyState
            icon={TrendingUp}
            title="No practice logged yet"
            description="It appears here after their first log or clip."
          />
        }
      />
    </Screen>
  );
}

/** A coach's view of one player. The rules deny it to teammates, who see "Not found". */
export function PlayerGrowthScreen(): ReactElement {
  const userId = idSchema.safeParse(useLocalSearchParams().userId).data;
  return userId ? <PlayerGrowth userId={userId} /> : <NotFoundScreen />;
}
