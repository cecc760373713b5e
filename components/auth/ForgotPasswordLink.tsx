import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/Text';

export function ForgotPasswordLink({ getEmail }: { getEmail(): string }): ReactElement {
  return (
    <Pressable
      role="link"
      aria-label="Forgot password?"
      hitSlop={{ top: 20, bottom: 7, left: 16, right: 16 }}
      className="active:opacity-70"
      onPress={() => router.push({ pathname: '/reset-password', params: { email: getEmail() } })}
    >
      <Text variant="caption" tone="accent-text" className="font-medium">
        Forgot?
      </Text>
    </Pressable>
  );
}
