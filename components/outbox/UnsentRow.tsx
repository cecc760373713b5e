import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useUnsentCount } from '@/hooks/outbox/useOutbox';

/** The link to the Unsent screen; renders nothing while everything has been sent. */
export function UnsentRow(): ReactElement | null {
  const unsentCount = useUnsentCount();
  if (unsentCount === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon={Clock}
        label="Unsent"
        value={String(unsentCount)}
        onPress={() => router.push('/account/unsent')}
      />
    </ListGroup>
  );
}
