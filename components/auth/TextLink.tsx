import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/Text';

interface TextLinkProps {
  /** Muted text before the label, such as "New to Clubform?". */
  prompt: string;
  label: string;
  onPress(): void;
}

export function TextLink({ prompt, label, onPress }: TextLinkProps): ReactElement {
  return (
    <Pressable role="link" onPress={onPress} className="min-h-11 justify-center active:opacity-70">
      <Text tone="muted" className="text-center">
        {prompt} <Text variant="strong">{label}</Text>
      </Text>
    </Pressable>
  );
}
