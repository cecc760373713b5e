import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function DraftNotice({ onDiscard }: { onDiscard(): void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="flex-row items-center gap-2.5 rounded-xl bg-raised pl-3.5">
      <Icon as={FilePen} tone="muted" size={18} />
      <Text variant="label" tone="muted" className="flex-1 font-normal">
        We kept your draft.
      </Text>
      <Button label="Start over" variant="link" size="pill" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Start over?"
        message="What you wrote in this draft will be lost."
        confirmLabel="Discard draft"
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
