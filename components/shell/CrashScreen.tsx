import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorState } from '@/components/ui/QueryFallback';
import { ThemeScope } from './ThemeScope';

/** Replaces the app after a rendering error, which React has already logged. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ThemeScope>
      <ErrorState error={error} onRetry={retry} />
    </ThemeScope>
  );
}
