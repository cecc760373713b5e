import { getErrorCode } from '@clubform/domain/errors';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { POINTER_STYLES } from './playerStyles';

interface StageMessageProps {
  icon: LucideIcon;
  message: string;
  children?: ReactNode;
}

export function StageMessage({ icon, message, children }: StageMessageProps): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center gap-3 px-4">
      <Icon as={icon} tone="on-scrim" size={32} strokeWidth={1.5} />
      <Text variant="label" tone="on-scrim" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

export function StageSpinner(): ReactElement {
  return (
    <View style={POINTER_STYLES.ignore} className="absolute inset-0 items-center justify-center">
      <Spinner tone="on-scrim" />
    </View>
  );
}

export function StageError({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  if (getErrorCode(error) === 'offline') {
    return <StageMessage icon={CloudOff} message="This clip plays when you're back online." />;
  }
  return (
    <StageMessage icon={VideoOff} message="This clip didn't load.">
      <Button
        label="Reload clip"
        variant="scrim"
        size="pill"
        className="bg-on-scrim/15"
        onPress={onRetry}
      />
    </StageMessage>
  );
}
