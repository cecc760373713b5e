import { useShallow } from 'zustand/react/shallow';
import type { OutboxEntry, OutboxKind } from '@/services/outbox/outboxItem';
import { useOutboxStore } from '@/stores/outboxStore';
import { useTeamSession } from '../session/useSession';

/**
 * The active team's entries of one kind, oldest first. An entry's id is its document's id, so a
 * list leaves out the entries whose document it already has.
 */
export function useOutboxEntries<Kind extends OutboxKind>(kind: Kind): OutboxEntry<Kind>[] {
  const { team } = useTeamSession();
  const isMatch = (entry: OutboxEntry): entry is OutboxEntry<Kind> =>
    entry.kind === kind && entry.team_id === team.id;
  return useOutboxStore(useShallow((state) => state.entries.filter(isMatch)));
}

/** Pending and rejected entries in all teams, including teams that the user has left. */
export function useUnsentEntries(): OutboxEntry[] {
  return useOutboxStore(
    useShallow((state) => state.entries.filter((entry) => entry.status !== 'sent')),
  );
}

export function useUnsentCount(): number {
  return useUnsentEntries().length;
}
