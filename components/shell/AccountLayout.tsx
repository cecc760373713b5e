import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { STACK_OPTIONS } from './stackOptions';

export function AccountLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
