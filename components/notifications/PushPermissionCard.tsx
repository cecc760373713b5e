import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';

/** Explains why this phone gets no pushes; renders nothing once it does. */
export function PushPermissionCard(): ReactElement | null {
  const { permission, enablePush } = usePushPermission();
  if (permission === null || permission === 'granted') return null;
  if (permission === 'unsupported')
    return <Notice icon={BellOff} message="This version of the app can't get notifications." />;

  const isDenied = permission === 'denied';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon as={BellOff} tone="accent-text" />
        <Text variant="strong" className="flex-1">
          Notifications are off on this phone
        </Text>
      </View>
      <Text tone="muted">
        {isDenied
          ? "Allow them for Clubform in your phone's settings."
          : 'Turn them on to hear about feedback and messages when the app is closed.'}
      </Text>
      <Button label={isDenied ? 'Open settings' : 'Turn on notifications'} onPress={enablePush} />
    </Card>
  );
}
