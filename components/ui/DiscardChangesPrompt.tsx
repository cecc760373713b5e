import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/platform/useAnnouncement';
import { Button } from './Button';
import { Text } from './Text';

const QUESTION = 'Discard changes?';

interface DiscardChangesPromptProps {
  onKeepEditing(): void;
  onDiscard(): void;
}

export function DiscardChangesPrompt({
  onKeepEditing,
  onDiscard,
}: DiscardChangesPromptProps): ReactElement {
  useAnnouncement(QUESTION);

  return (
    <View className="mx-5 mb-4 gap-2 border-b border-border pb-4">
      <Text role="alert" variant="strong">
        {QUESTION}
      </Text>
      <Button label="Keep editing" variant="secondary" onPress={onKeepEditing} />
      <Button label="Discard" variant="danger" onPress={onDiscard} />
    </View>
  );
}
