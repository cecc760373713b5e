import { useEffect } from 'react';
import { createFirestoreOutboxSender } from '@/services/outbox/firestoreOutboxSender';
import { startOutbox } from '@/stores/outboxStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useServices } from '../useServices';

/** Runs the signed-in user's outbox. The app shell calls it once. */
export function useOutboxSync(): void {
  const services = useServices();
  const userId = useSessionStore((state) => state.userId);

  useEffect(() => {
    if (!userId) return;
    return startOutbox(userId, createFirestoreOutboxSender(services, userId));
  }, [services, userId]);
}
