import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistOptions';

interface SessionState {
  /**
   * undefined until known. It is persisted because Firebase Auth waits for the network before it
   * reports the user, and cached screens must open sooner.
   */
  userId: string | null | undefined;
  selectedTeamId: string | null;
  /** Where to navigate once the selected team has loaded. */
  pendingPath: string | null;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({ userId: undefined, selectedTeamId: null, pendingPath: null }),
    createPersistOptions('session', ({ userId, selectedTeamId }) => ({ userId, selectedTeamId })),
  ),
);

/** Makes teamId the active team, closes the previous team's screens and opens path. */
export function switchTeam(teamId: string, path: string = '/'): void {
  useSessionStore.setState({ selectedTeamId: teamId, pendingPath: path });
}
