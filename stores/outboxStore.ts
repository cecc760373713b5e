import { AppError } from '@clubform/domain/errors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { openOutbox, type Outbox } from '@/services/outbox/outbox';
import type { OutboxContent, OutboxEntry } from '@/services/outbox/outboxItem';
import type { OutboxSender } from '@/services/outbox/outboxSender';
import { createOutboxStorage } from '@/services/outbox/outboxStorage';
import { runQueue } from './runQueue';

interface OutboxState {
  /** The signed-in user's entries in all teams, oldest first. */
  entries: OutboxEntry[];
  outbox: Promise<Outbox> | null;
}

export const useOutboxStore = create<OutboxState>(() => ({ entries: [], outbox: null }));

/** Opens userId's outbox and sends whenever the device is online. Returns the function to stop. */
export function startOutbox(userId: string, sender: OutboxSender): () => void {
  const outbox: Promise<Outbox> = openOutbox({
    storage: createOutboxStorage(AsyncStorage, userId),
    sender,
    createId: randomUUID,
    onChange(entries) {
      if (useOutboxStore.getState().outbox === outbox) useOutboxStore.setState({ entries });
    },
  });
  useOutboxStore.setState({ entries: [], outbox });
  const closeQueue = runQueue(outbox);

  return () => {
    useOutboxStore.setState({ entries: [], outbox: null });
    closeQueue();
  };
}

async function requireOutbox(): Promise<Outbox> {
  const { outbox } = useOutboxStore.getState();
  if (!outbox) throw new AppError('unauthenticated', 'the outbox is not open');
  return outbox;
}

/** Resolves with the new document's id once content is stored on the device. */
export async function enqueueOutboxItem(teamId: string, content: OutboxContent): Promise<string> {
  return (await requireOutbox()).enqueue(teamId, content);
}

export async function retryOutboxItem(id: string): Promise<void> {
  await (await requireOutbox()).retry(id);
}

export async function discardOutboxItem(id: string): Promise<void> {
  await (await requireOutbox()).discard(id);
}

/** Discards every item. Call it before signing out; an expired session keeps its items. */
export async function clearOutbox(): Promise<void> {
  await (await useOutboxStore.getState().outbox)?.clear();
}
