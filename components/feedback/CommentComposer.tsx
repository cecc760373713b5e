import { formatPlaybackTime } from '@clubform/domain/dates';
import type { FeedbackTarget } from '@clubform/domain/documents/feedback';
import { MAX_COMMENT_LENGTH } from '@clubform/domain/limits';
import { useMutation } from '@tanstack/react-query';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Composer } from '@/components/ui/Composer';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { BottomBar } from '@/components/ui/Screen';
import { useTeamSession } from '@/hooks/session/useSession';
import { saveTextDraft, useDraftStore } from '@/stores/draftStore';
import { enqueueOutboxItem } from '@/stores/outboxStore';

interface CommentComposerProps {
  target: FeedbackTarget;
  /** Offers to pin the comment to the time that this returns. */
  getPlaybackTimeSec?(): number;
  /** Called once the comment is in the outbox. */
  onSent?(): void;
}

/** A BottomBar, for a Screen with avoidsKeyboard. */
export function CommentComposer({
  target,
  getPlaybackTimeSec,
  onSent,
}: CommentComposerProps): ReactElement {
  const { user, team } = useTeamSession();
  const draftKey = `${user.id}/${target.type}/${target.id}`;
  const text = useDraftStore((state) => state.texts[draftKey] ?? '');
  const [pinnedTimeSec, setPinnedTimeSec] = useState<number | null>(null);
  const isPinned = pinnedTimeSec !== null;

  const sending = useMutation({
    mutationFn: (body: string) =>
      enqueueOutboxItem(team.id, {
        kind: 'comment',
        body,
        target_type: target.type,
        target_id: target.id,
        t_sec: pinnedTimeSec,
      }),
    onSuccess() {
      saveTextDraft(draftKey, '');
      setPinnedTimeSec(null);
      onSent?.();
    },
  });

  return (
    <BottomBar>
      <ErrorNotice error={sending.error} />
      {isPinned && (
        <View className="flex-row">
          <Badge
            label={`Pinned to ${formatPlaybackTime(pinnedTimeSec)}`}
            icon={Pin}
            tone="accent-text"
          />
        </View>
      )}
      <Composer
        placeholder="Add a comment"
        sendLabel="Send comment"
        value={text}
        onChangeText={(nextText) => saveTextDraft(draftKey, nextText)}
        onSend={sending.mutate}
        isSendDisabled={sending.isPending}
        maxLength={MAX_COMMENT_LENGTH}
        leading={
          getPlaybackTimeSec && (
            <IconButton
              icon={isPinned ? PinOff : Pin}
              label={isPinned ? 'Unpin' : 'Pin to this moment'}
              variant={isPinned ? 'tinted' : 'secondary'}
              onPress={() => setPinnedTimeSec(isPinned ? null : getPlaybackTimeSec())}
            />
          )
        }
      />
    </BottomBar>
  );
}
