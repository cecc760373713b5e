import { usePathname } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { switchTeam } from '@/stores/sessionStore';

/** For a link to a document of one of the user's teams that is not the active one. */
export function OtherTeamState({ teamId }: { teamId: string }): ReactElement {
  const pathname = usePathname();
  return (
    <EmptyState icon={ArrowLeftRight} title="This is from another of your teams">
      <Button label="Switch team" size="pill" onPress={() => switchTeam(teamId, pathname)} />
    </EmptyState>
  );
}
