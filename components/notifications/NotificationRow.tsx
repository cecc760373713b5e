import { formatTimestamp } from '@clubform/domain/dates';
import type { Notification, NotificationKind } from '@clubform/domain/documents/notification';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';

const ICONS: Record<NotificationKind, LucideIcon> = {
  analysis_ready: Sparkles,
  coach_comment: BadgeCheck,
  post_comment: MessageSquareText,
  direct_message: MessageCircle,
};

interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { kind, title, body, is_read: isRead } = notification;
  const time = formatTimestamp(notification.created_at);
  return (
    <Pressable
      role="button"
      aria-label={compact([!isRead && 'Unread', title, body, time]).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 pl-5 pt-3.5 active:bg-raised"
    >
      <View
        className={cn(
          'h-11 w-11 items-center justify-center rounded-full',
          isRead ? 'bg-raised' : 'bg-accent/15',
        )}
      >
        <Icon as={ICONS[kind]} tone={isRead ? 'muted' : 'accent-text'} />
      </View>
      <View className="flex-1 flex-row items-center gap-3 border-b border-border pb-3.5 pr-5">
        <View className="flex-1 gap-0.5">
          <Text variant={isRead ? 'body' : 'strong'} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="label" tone="muted" numberOfLines={2} className="font-normal">
            {body}
          </Text>
          <Text variant="caption" tone="muted" isNumeric>
            {time}
          </Text>
        </View>
        {!isRead && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
      </View>
    </Pressable>
  );
}
