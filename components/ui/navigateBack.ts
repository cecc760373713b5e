import { router } from 'expo-router';

/** A screen opened by a link has no previous screen, so this falls back to the first one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
