import { isThreadParticipant, parseThreadId } from '@clubform/domain/documents/directMessage';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OtherTeamState } from '@/components/members/OtherTeamState';
import { StackHeader } from '@/components/ui/Header';
import { NotFoundState } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useTeamSession } from '@/hooks/session/useSession';
import { Thread } from './Thread';

export function ThreadScreen(): ReactElement {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const { user, team } = useTeamSession();
  const key = parseThreadId(threadId);
  const isOwnThread =
    key !== null && isThreadParticipant(key, user.id) && user.team_ids.includes(key.team_id);

  if (isOwnThread && key.team_id === team.id) return <Thread key={threadId} threadKey={key} />;
  return (
    <Screen>
      <StackHeader title="Messages" />
      {isOwnThread ? <OtherTeamState teamId={key.team_id} /> : <NotFoundState />}
    </Screen>
  );
}
