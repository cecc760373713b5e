import { useEffect } from 'react';
import { useSessionStore } from '@/stores/sessionStore';
import { startUploads } from '@/stores/uploadStore';
import { useServices } from '../useServices';

/** Runs the signed-in user's uploads on every screen. The app shell calls it once. */
export function useUploadRunner(): void {
  const services = useServices();
  const userId = useSessionStore((state) => state.userId);

  useEffect(() => {
    if (userId) return startUploads(userId, services);
  }, [services, userId]);
}
