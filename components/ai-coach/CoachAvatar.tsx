import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

export function CoachAvatar({ isReferral = false }: { isReferral?: boolean }): ReactElement {
  return (
    <View
      role="img"
      aria-label="AI coach"
      accessible
      className="h-7 w-7 items-center justify-center rounded-full bg-accent/15"
    >
      <Icon as={isReferral ? HeartHandshake : Sparkles} tone="accent-text" size={15} />
    </View>
  );
}
