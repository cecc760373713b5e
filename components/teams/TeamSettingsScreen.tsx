import type { InviteLifetimeDays } from '@clubform/domain/inviteCode';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { NotFoundState } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTeamSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { DeleteTeamForm } from './DeleteTeamForm';
import { InviteLifetimeSheet } from './InviteLifetimeSheet';
import { RenameTeamForm } from './RenameTeamForm';
import { TeamInvitePanel } from './TeamInvitePanel';

function TeamSettings(): ReactElement {
  const { callOperation } = useServices();
  const { team } = useTeamSession();
  const [openSheet, setOpenSheet] = useState<'rename' | 'expiry' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function setExpiry(lifetimeDays: InviteLifetimeDays): Promise<void> {
    await callOperation('setInviteExpiry', { teamId: team.id, lifetimeDays });
  }

  return (
    <ScrollContent>
      <Card className="gap-3">
        <TeamInvitePanel />
        <Text variant="caption" tone="muted">
          Anyone with the code joins as a player. Get a new one if it has left the club.
        </Text>
      </Card>
      <ListGroup>
        <ListRow icon={CalendarClock} label="Code expiry" onPress={() => setOpenSheet('expiry')} />
        <ListRow icon={Pencil} label="Rename team" onPress={() => setOpenSheet('rename')} />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Trash}
          label="Delete team"
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <InviteLifetimeSheet
        isOpen={openSheet === 'expiry'}
        title="Code expiry"
        message="After it expires, nobody can join with this code. Current members stay in the team."
        confirmLabel="Save"
        initialLifetimeDays={7}
        onConfirm={setExpiry}
        onClose={closeSheet}
      />
      <Sheet isOpen={openSheet === 'rename'} title="Rename team" onClose={closeSheet}>
        <RenameTeamForm onSaved={closeSheet} />
      </Sheet>
      <Sheet isOpen={openSheet === 'delete'} title="Delete this team?" onClose={closeSheet}>
        <DeleteTeamForm />
      </Sheet>
    </ScrollContent>
  );
}

export function TeamSettingsScreen(): ReactElement {
  const { team, isCoach } = useTeamSession();
  return (
    <Screen>
      <StackHeader title="Team settings" subtitle={team.name} />
      {isCoach ? <TeamSettings /> : <NotFoundState />}
    </Screen>
  );
}
