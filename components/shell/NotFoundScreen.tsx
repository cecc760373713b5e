import type { ReactElement } from 'react';
import { NotFoundState } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
