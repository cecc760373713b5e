import type { NotificationCategory } from '@clubform/domain/documents/notification';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StackHeader } from '@/components/ui/Header';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import { ErrorNotice, OfflineBanner } from '@/components/ui/Notice';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { saveNotificationSetting } from '@/services/notifications/notificationWrites';
import { PushPermissionCard } from './PushPermissionCard';

const SETTINGS: {
  category: NotificationCategory;
  label: string;
  description: string;
  icon: LucideIcon;
}[] = [
  {
    category: 'analysis',
    label: 'Analysis results',
    description: 'When your clip has been analyzed',
    icon: Sparkles,
  },
  {
    category: 'comments',
    label: 'Comments',
    description: 'From coaches, and on your posts',
    icon: MessageSquareText,
  },
  {
    category: 'messages',
    label: 'Messages',
    description: 'Shows the sender, never the text',
    icon: MessageCircle,
  },
];

export function NotificationSettingsScreen(): ReactElement {
  const { db } = useServices();
  const user = useUser();
  const save = useMutation({
    mutationFn: ({ category, isOn }: { category: NotificationCategory; isOn: boolean }) =>
      saveNotificationSetting(db, user.id, category, isOn),
  });

  return (
    <Screen>
      <StackHeader title="Notification settings" />
      <OfflineBanner />
      <ScrollContent>
        <PushPermissionCard />
        <ListGroup>
          {SETTINGS.map(({ category, ...row }) => (
            <SwitchRow
              key={category}
              {...row}
              isOn={user.notification_settings[category]}
              onChange={(isOn) => save.mutate({ category, isOn })}
            />
          ))}
        </ListGroup>
        <ErrorNotice error={save.error} />
        <Text variant="caption" tone="muted" className="px-1">
          These choose what pops up on your phone, for all of your teams. Everything still shows
          under the bell on your timeline.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
