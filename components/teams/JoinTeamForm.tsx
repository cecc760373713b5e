import { getErrorCode, getErrorMessage } from '@clubform/domain/errors';
import { extractInviteCode, inviteCodeSchema } from '@clubform/domain/inviteCode';
import { useState, type ReactElement } from 'react';
import { CodeField } from '@/components/ui/CodeField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useOperation } from '@/hooks/queries/useOperation';
import { switchTeam } from '@/stores/sessionStore';
import { JoinTeamSheet } from './JoinTeamSheet';

export function JoinTeamForm(): ReactElement {
  const [code, setCode] = useState('');
  const [formatError, setFormatError] = useState<string>();
  const lookup = useOperation('lookUpInviteCode', {
    onSuccess({ team, isMember }) {
      if (isMember) switchTeam(team.id);
    },
  });
  const isUnknownCode = getErrorCode(lookup.error) === 'invite_code_not_found';

  function changeCode(text: string): void {
    setCode(extractInviteCode(text));
    setFormatError(undefined);
    lookup.reset();
  }

  function submitCode(): void {
    const { error } = inviteCodeSchema.safeParse(code);
    setFormatError(error?.issues[0]?.message);
    if (!error && !lookup.isPending) lookup.mutate({ code });
  }

  return (
    <>
      <CodeField
        label="Invite code"
        value={code}
        error={isUnknownCode ? getErrorMessage(lookup.error) : formatError}
        hint="8 letters and numbers, from your coach."
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      <SubmitButton
        label="Find team"
        mutation={{ isPending: lookup.isPending, error: isUnknownCode ? null : lookup.error }}
        onPress={submitCode}
      />
      {lookup.data?.isMember === false && (
        <JoinTeamSheet team={lookup.data.team} code={code} onClose={lookup.reset} />
      )}
    </>
  );
}
