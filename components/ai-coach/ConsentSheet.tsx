import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOperation } from '@/hooks/queries/useOperation';

const DISCLOSURES = [
  {
    icon: Send,
    text: "An AI service outside Clubform writes the answers. It gets your questions, this chat and the clip's measurements.",
  },
  {
    icon: EyeOff,
    text: "It never gets the video, and we remove team members' names, emails and phone numbers. Don't type anything else that's personal.",
  },
  { icon: TriangleAlert, text: 'AI can be wrong. When in doubt, go with your coach.' },
];

interface ConsentSheetProps {
  onAgreed(): void;
  onDecline(): void;
}

export function ConsentSheet({ onAgreed, onDecline }: ConsentSheetProps): ReactElement {
  const consent = useOperation('giveCoachConsent', { onSuccess: onAgreed });
  return (
    <Sheet isOpen title="Before you ask" onClose={onDecline}>
      {DISCLOSURES.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-raised">
            <Icon as={icon} size={18} />
          </View>
          <Text className="flex-1">{text}</Text>
        </View>
      ))}
      <ErrorNotice error={consent.error} />
      <View className="gap-2">
        <Button
          label="Agree and ask"
          isLoading={consent.isPending}
          onPress={() => consent.mutate({})}
        />
        <Button label="Not now" variant="secondary" onPress={onDecline} />
        <Text variant="caption" tone="muted" className="text-center">
          You can stop at any time, with the shield at the top of this chat.
        </Text>
      </View>
    </Sheet>
  );
}
