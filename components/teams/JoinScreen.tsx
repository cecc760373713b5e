import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { VerifyEmailCard } from '@/components/account/VerifyEmailCard';
import { UnsentRow } from '@/components/outbox/UnsentRow';
import { Logo } from '@/components/shell/Logo';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Headline } from '@/components/ui/Headline';
import { FormContent, Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useUser } from '@/hooks/session/useSession';
import { CreateTeamForm } from './CreateTeamForm';
import { JoinTeamForm } from './JoinTeamForm';
import { TeamCreatedPanel, type CreatedTeam } from './TeamCreatedPanel';

type Mode = 'create' | 'join';

const MODE_OPTIONS = [
  { value: 'create', label: 'Create a team' },
  { value: 'join', label: 'Join with a code' },
] as const;

const HEADLINES = {
  create: {
    title: 'Set up',
    accentTitle: 'your team.',
    description: "You'll get a code that lets your players in.",
  },
  join: {
    title: 'Join',
    accentTitle: 'your team.',
    description: 'Teams are private. The only way in is an invite code.',
  },
};

function FirstTeamHeader(): ReactElement {
  return (
    <View className="min-h-[60px] flex-row items-center justify-between px-5 py-2">
      <Logo size={36} />
      <Button
        label="Account"
        icon={UserRound}
        variant="secondary"
        size="pill"
        onPress={() => router.push('/account')}
      />
    </View>
  );
}

export function JoinScreen(): ReactElement {
  const user = useUser();
  const canCreate = user.account_type === 'coach';
  const [mode, setMode] = useState<Mode>(canCreate ? 'create' : 'join');
  const [createdTeam, setCreatedTeam] = useState<CreatedTeam | null>(null);

  if (createdTeam) {
    return (
      <Screen>
        <TeamCreatedPanel team={createdTeam} />
      </Screen>
    );
  }
  return (
    <Screen>
      {user.team_ids.length > 0 ? <StackHeader title="" /> : <FirstTeamHeader />}
      <FormContent className="pt-4">
        <Headline {...HEADLINES[mode]} />
        {canCreate && (
          <SegmentedControl<Mode>
            label="Team"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
          />
        )}
        {mode === 'create' ? <CreateTeamForm onCreated={setCreatedTeam} /> : <JoinTeamForm />}
        <View className="grow justify-end gap-3">
          <UnsentRow />
          <VerifyEmailCard />
        </View>
      </FormContent>
    </Screen>
  );
}
