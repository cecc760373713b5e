import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ReadOnlyReason } from '@/hooks/messages/useConversation';

const EXPLANATIONS: Record<ReadOnlyReason, string> = {
  blocked: "You blocked this person. You can't message each other.",
  peer_left: "This person isn't in the team any more, so you can't send messages.",
  roles_differ: "Messages are only between a coach and a player, so you can't send any here.",
};

interface ReadOnlyNoticeProps {
  reason: ReadOnlyReason;
  onUnblock(): void;
}

export function ReadOnlyNotice({ reason, onUnblock }: ReadOnlyNoticeProps): ReactElement {
  return (
    <>
      <Notice icon={Lock} message={EXPLANATIONS[reason]} />
      {reason === 'blocked' && <Button label="Unblock" variant="secondary" onPress={onUnblock} />}
    </>
  );
}
