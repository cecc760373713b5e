import { endAuthSession } from '@/services/account/authentication';
import { clearDrafts } from '@/stores/draftStore';
import { clearOutbox } from '@/stores/outboxStore';
import { clearUploads } from '@/stores/uploadStore';
import { useServices } from '../useServices';

/**
 * Discards what the user has not sent and ends the session; it needs no connection. The shell then
 * detaches the push device and clears the caches, as it does when a session expires.
 */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  return async () => {
    await Promise.all([clearOutbox(), clearUploads()]);
    clearDrafts();
    await endAuthSession(services);
  };
}
