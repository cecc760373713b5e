import { router } from 'expo-router';

export function returnToSignIn(): void {
  router.dismissTo('/sign-in');
}
