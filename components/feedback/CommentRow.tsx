import { formatPlaybackTime, formatTimestamp } from '@clubform/domain/dates';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/members/Avatar';
import { MemberName } from '@/components/members/MemberName';
import { OutboxStatus } from '@/components/outbox/OutboxStatus';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { ThreadComment } from '@/hooks/feedback/useComments';
import { useMember } from '@/hooks/members/useMember';

interface CommentRowProps {
  comment: ThreadComment;
  onOpenMenu(): void;
  onSeek?(timeSec: number): void;
}

export function CommentRow({ comment, onOpenMenu, onSeek }: CommentRowProps): ReactElement {
  const author = useMember(comment.author_id);
  const { t_sec: timeSec, outboxEntry } = comment;
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="pt-1">
        <Avatar profile={author} size={32} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 pr-9">
          <MemberName profile={author} />
          {!outboxEntry && (
            <Text variant="caption" tone="muted">
              {formatTimestamp(comment.created_at)}
            </Text>
          )}
        </View>
        <Text selectable tone={outboxEntry ? 'muted' : 'foreground'} className="pr-6">
          {comment.body}
        </Text>
        {timeSec !== null && onSeek && (
          <View className="flex-row">
            <SpringPressable
              aria-label={`Jump to ${formatPlaybackTime(timeSec)}`}
              onPress={() => onSeek(timeSec)}
              className="-my-1.5 min-h-11 justify-center"
            >
              <Badge label={formatPlaybackTime(timeSec)} icon={Play} className="px-2.5 py-1" />
            </SpringPressable>
          </View>
        )}
        {outboxEntry && <OutboxStatus entry={outboxEntry} />}
      </View>
      {!outboxEntry && (
        <View className="absolute -right-3 -top-2.5">
          <IconButton
            icon={Ellipsis}
            label={`Options for ${author.displayName}'s comment`}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </View>
  );
}
