import ChartLine from 'lucide-react-native/icons/chart-line';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { OnlyCoachNotice } from '@/components/teams/OnlyCoachNotice';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { BottomBar, Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTeamList } from '@/hooks/teams/useTeamList';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountScreen(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const blockingTeams = useTeamList('listOnlyCoachTeams');

  return (
    <Screen>
      <StackHeader title="Delete account" />
      <ScrollContent>
        {blockingTeams.data?.map((team) => (
          <OnlyCoachNotice key={team.id} team={team} />
        ))}
        <Text tone="muted">This deletes all of these for good, in every team:</Text>
        <ListGroup>
          <ListRow icon={UserRound} label="Your profile and sign-in" />
          <ListRow icon={Clapperboard} label="Your clips, analyses and AI coach chats" />
          <ListRow icon={Newspaper} label="Your posts, comments and reactions" />
          <ListRow icon={MessageCircle} label="Your conversations, for both people" />
          <ListRow icon={ChartLine} label="Your practice log and growth record" />
        </ListGroup>
        <Text variant="caption" tone="muted">
          To keep everyone safe, reports made by you or about you are kept for about six months.
        </Text>
      </ScrollContent>
      <BottomBar>
        <ErrorNotice error={blockingTeams.error} />
        {blockingTeams.isError ? (
          <Button label="Retry" variant="secondary" onPress={() => blockingTeams.refetch()} />
        ) : (
          <Button
            label="Continue"
            variant="danger"
            isLoading={blockingTeams.isPending}
            disabled={Boolean(blockingTeams.data?.length)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </BottomBar>
      <DeleteAccountSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}
