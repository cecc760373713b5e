import { formatTimestamp } from '@clubform/domain/dates';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/members/Avatar';
import { MemberName } from '@/components/members/MemberName';
import { Badge, CountBadge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { usePeer } from '@/hooks/messages/usePeer';
import { cn } from '@/lib/classNames';
import type { ThreadSummary } from '@/services/messages/threadSummaries';

export function ThreadRow({ summary }: { summary: ThreadSummary }): ReactElement {
  const { id, preview, unreadCount, isPending } = summary;
  const peer = usePeer(summary.peerId);
  const time = formatTimestamp(summary.timeMs);
  const isUnread = unreadCount > 0;
  const label = compact([
    peer.displayName,
    isUnread && `${unreadCount} unread`,
    preview,
    isPending && 'Pending',
    time,
  ]).join(', ');

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => router.push(`/messages/${id}`)}
      className="flex-row items-center gap-3 pl-5 active:bg-raised"
    >
      <Avatar profile={peer} size={48} />
      <View className="flex-1 gap-0.5 border-b border-border py-3.5 pr-5">
        <View className="flex-row items-center justify-between gap-2">
          <MemberName profile={peer} />
          <Text
            variant="caption"
            tone={isUnread ? 'accent-text' : 'muted'}
            isNumeric
            className="shrink-0"
          >
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="label"
            tone={isUnread ? 'foreground' : 'muted'}
            numberOfLines={1}
            className={cn('flex-1', !isUnread && 'font-normal')}
          >
            {preview}
          </Text>
          {isPending && <Badge label="Pending" icon={Clock} />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}
