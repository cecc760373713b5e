import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useUnsentEntries } from '@/hooks/outbox/useOutbox';
import { UnsentCard } from './UnsentCard';

/** Needs no team, so that text stays reachable after the user has lost a membership. */
export function UnsentScreen(): ReactElement {
  const entries = useUnsentEntries();
  return (
    <Screen>
      <StackHeader title="Unsent" subtitle="Saved only on this phone" />
      <OfflineBanner detail="Sending continues when you're back." />
      <ScrollContent>
        {entries.length === 0 && (
          <EmptyState
            icon={CheckCheck}
            title="Everything is sent"
            description="Posts, comments and messages wait here when they can't be sent."
          />
        )}
        {entries.map((entry) => (
          <UnsentCard key={entry.id} entry={entry} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
