import type { DmMessage, ThreadKey } from '@clubform/domain/documents/directMessage';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { CoachBadge } from '@/components/members/CoachBadge';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { OfflineBanner } from '@/components/ui/Notice';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { useConversation } from '@/hooks/messages/useConversation';
import { useReadReceipts } from '@/hooks/messages/useReadReceipts';
import { useTeamSession } from '@/hooks/session/useSession';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export function Thread({ threadKey }: { threadKey: ThreadKey }): ReactElement {
  const { team } = useTeamSession();
  const conversation = useConversation(threadKey);
  const { threadId, peer, messages, readOnlyReason } = conversation;
  const [openSheet, setOpenSheet] = useState<'menu' | 'block' | null>(null);
  const [reportedMessage, setReportedMessage] = useState<DmMessage | null>(null);
  useReadReceipts(conversation);

  const lastReceivedMessage = messages.find((message) => message.sender_id === peer.userId);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen avoidsKeyboard>
      <StackHeader
        title={peer.displayName}
        subtitle={team.name}
        titleAccessory={peer.isCoach && <CoachBadge />}
      >
        <IconButton
          icon={Ellipsis}
          label="Conversation options"
          onPress={() => setOpenSheet('menu')}
        />
      </StackHeader>
      <OfflineBanner detail="Messages send when you're back." />
      <MessageList conversation={conversation} onReport={setReportedMessage} />
      <BottomBar>
        {readOnlyReason ? (
          <ReadOnlyNotice reason={readOnlyReason} onUnblock={() => setOpenSheet('block')} />
        ) : (
          <MessageComposer conversation={conversation} />
        )}
      </BottomBar>

      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={peer.displayName}
        onClose={closeSheet}
        items={[
          lastReceivedMessage !== undefined && {
            label: 'Report their last message',
            icon: Flag,
            onPress: () => setReportedMessage(lastReceivedMessage),
          },
          {
            label: readOnlyReason === 'blocked' ? 'Unblock' : 'Block',
            icon: Ban,
            isDestructive: readOnlyReason !== 'blocked',
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      <BlockSheet userId={openSheet === 'block' ? peer.userId : null} onClose={closeSheet} />
      <ReportSheet
        content={reportedMessage && { type: 'message', id: reportedMessage.id, threadId }}
        onClose={() => setReportedMessage(null)}
      />
    </Screen>
  );
}
