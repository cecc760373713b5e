import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Headline } from '@/components/ui/Headline';
import { BottomBar, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { switchTeam } from '@/stores/sessionStore';
import { InviteCodePanel } from './InviteCodePanel';
import { shareInviteCode } from './shareInviteCode';

export interface CreatedTeam {
  teamId: string;
  name: string;
  inviteCode: string;
}

export function TeamCreatedPanel({ team }: { team: CreatedTeam }): ReactElement {
  return (
    <>
      <ScrollContent className="pt-16">
        <Headline
          title={team.name}
          accentTitle="is ready."
          description="Give this code to your players. Anyone who has it can join, so keep it within the club."
        />
        <InviteCodePanel code={team.inviteCode} />
        <Button
          label="Share code"
          icon={Share2}
          variant="secondary"
          onPress={() => shareInviteCode(team.name, team.inviteCode)}
        />
        <Text variant="caption" tone="muted" className="text-center">
          You can find or change the code in Profile at any time.
        </Text>
      </ScrollContent>
      <BottomBar>
        <Button label="Go to team" onPress={() => switchTeam(team.teamId)} />
      </BottomBar>
    </>
  );
}
