import type { NotificationCategory } from '@clubform/domain/documents/notification';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useUser } from '@/hooks/session/useSession';
import { cn } from '@/lib/classNames';
import { dismissPushPrompt, usePushStore } from '@/stores/pushStore';

const QUESTIONS: Record<NotificationCategory, string> = {
  analysis: 'Want to know when your analysis is ready?',
  comments: 'Want to know when someone comments?',
  messages: 'Want to know when you get a message?',
};

interface PushPromptProps {
  category: NotificationCategory;
  className?: string;
}

/** Offers notifications where they are useful, before the system's prompt, which iOS shows once. */
export function PushPrompt({ category, className }: PushPromptProps): ReactElement | null {
  const { permission, enablePush } = usePushPermission();
  const isDismissed = usePushStore((state) => state.dismissedCategories.includes(category));
  const isEnabled = useUser().notification_settings[category];
  if (permission !== 'requestable' || isDismissed || !isEnabled) return null;

  function acceptOffer(): void {
    // Android allows a second prompt after a refusal, which this card must not repeat at once.
    dismissPushPrompt(category);
    enablePush();
  }

  return (
    <Card className={cn('gap-3', className)}>
      <View className="flex-row items-center gap-3">
        <Icon as={BellRing} tone="accent-text" />
        <Text variant="label" className="flex-1">
          {QUESTIONS[category]}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          label="Not now"
          variant="ghost"
          size="pill"
          onPress={() => dismissPushPrompt(category)}
        />
        <Button label="Notify me" variant="tinted" size="pill" onPress={acceptOffer} />
      </View>
    </Card>
  );
}
