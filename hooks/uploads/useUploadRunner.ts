import type { User } from '@clubform/domain/documents/user';
import { useEffect } from 'react';
import { useSessionStore } from '@/stores/sessionStore';
import { cancelUpload, startUploads, useUploadStore } from '@/stores/uploadStore';
import { useServices } from '../useServices';

/** Runs the signed-in user's uploads on every screen. The app shell calls it once. */
export function useUploadRunner(user: User | null): void {
  const services = useServices();
  const userId = useSessionStore((state) => state.userId);
  // No screen lists an upload to a former team, so the user could not remove its file.
  const formerTeamUploadId = useUploadStore(
    ({ uploads }) =>
      uploads.find(
        ({ status, teamId }) => status !== 'cancelled' && user && !user.team_ids.includes(teamId),
      )?.id,
  );

  useEffect(() => {
    if (userId) return startUploads(userId, services);
  }, [services, userId]);

  useEffect(() => {
    if (formerTeamUploadId) cancelUpload(formerTeamUploadId).catch(console.error);
  }, [formerTeamUploadId]);
}
