import { getErrorCode } from '@clubform/domain/errors';
import { getRetryDelayMs } from '../retryDelay';
import type { OutboxContent, OutboxEntry, OutboxItem } from './outboxItem';
import { isTransientError, type OutboxSender } from './outboxSender';
import type { OutboxStorage } from './outboxStorage';

export const SENT_ENTRY_LIFETIME_MS = 3000;

interface OutboxDependencies {
  storage: OutboxStorage;
  sender: OutboxSender;
  createId(): string;
  onChange(entries: OutboxEntry[]): void;
}

/** One user's persistent queue. It sends one item at a time, in order, while online. */
export interface Outbox {
  /** Resolves with the id once the item is stored, and rejects when it could not be stored. */
  enqueue(teamId: string, content: OutboxContent): Promise<string>;
  retry(id: string): Promise<void>;
  discard(id: string): Promise<void>;
  clear(): Promise<void>;
  setOnline(isOnline: boolean): void;
  /** Stops sending and reporting changes. Stored items remain. */
  close(): void;
}

function createEntry(item: OutboxItem): OutboxEntry {
  return { ...item, status: item.error_code ? 'rejected' : 'pending', progress: null };
}

/** Loads the stored items. Sending starts with the first setOnline(true). */
export async function openOutbox(dependencies: OutboxDependencies): Promise<Outbox> {
  const { storage, sender, createId, onChange } = dependencies;
  let entries: OutboxEntry[] = [];
  let isOnline = false;
  let isClosed = false;
  let activeSend: { id: string; controller: AbortController } | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setEntries(nextEntries: OutboxEntry[]): void {
    entries = nextEntries;
    if (!isClosed) onChange(entries);
  }

  function updateEntry(
    id: string,
    changes: Partial<Pick<OutboxEntry, 'status' | 'progress' | 'error_code'>>,
  ): void {
    setEntries(entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)));
  }

  async function removeEntry(item: OutboxItem): Promise<void> {
    setEntries(entries.filter((entry) => entry.id !== item.id));
    await storage.deleteItem(item);
    await sender.deleteFiles(item);
  }

  async function recordSuccess(item: OutboxItem): Promise<void> {
    failureCount = 0;
    updateEntry(item.id, { status: 'sent', progress: null });
    setTimeout(() => removeEntry(item).catch(logStorageError), SENT_ENTRY_LIFETIME_MS);
    await storage.deleteItem(item);
  }

  async function recordFailure(item: OutboxItem, error: unknown): Promise<void> {
    if (isTransientError(error)) {
      updateEntry(item.id, { progress: null });
      failureCount += 1;
      retryTimer = setTimeout(sendWithoutDelay, getRetryDelayMs(failureCount));
      return;
    }
    const errorCode = getErrorCode(error);
    if (errorCode === 'unknown') console.warn(`outbox item ${item.id} failed`, error);
    updateEntry(item.id, { status: 'rejected', error_code: errorCode, progress: null });
    await storage.saveItem({ ...item, error_code: errorCode });
  }

  function sendNextItem(): void {
    const item = entries.find((entry) => entry.status === 'pending');
    if (!item || !isOnline || isClosed || activeSend || retryTimer !== undefined) return;

    const controller = new AbortController();
    const { signal } = controller;
    activeSend = { id: item.id, controller };
    sender
      .send(item, { signal, onProgress: (progress) => updateEntry(item.id, { progress }) })
      .then(
        () => (signal.aborted ? undefined : recordSuccess(item)),
        (error: unknown) => (signal.aborted ? undefined : recordFailure(item, error)),
      )
      .catch(logStorageError)
      .finally(() => {
        activeSend = null;
        sendNextItem();
      });
  }

  function sendWithoutDelay(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    sendNextItem();
  }

  setEntries((await storage.listItems()).map(createEntry));
  let lastSequence = entries.at(-1)?.sequence ?? 0;

  return {
    async enqueue(teamId, content) {
      lastSequence += 1;
      const item: OutboxItem = {
        ...content,
        id: createId(),
        team_id: teamId,
        sequence: lastSequence,
        created_at: Date.now(),
        error_code: null,
      };
      await storage.saveItem(item);
      setEntries([...entries, createEntry(item)]);
      sendWithoutDelay();
      return item.id;
    },

    async retry(id) {
      const entry = entries.find((candidate) => candidate.id === id);
      if (entry?.status !== 'rejected') return;
      await storage.saveItem({ ...entry, error_code: null });
      updateEntry(id, { status: 'pending', error_code: null });
      sendWithoutDelay();
    },

    async discard(id) {
      const entry = entries.find((candidate) => candidate.id === id);
      if (!entry) return;
      if (activeSend?.id === id) activeSend.controller.abort();
      await removeEntry(entry);
      sendWithoutDelay();
    },

    async clear() {
      activeSend?.controller.abort();
      await Promise.all(entries.map(removeEntry));
    },

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      failureCount = 0;
      sendWithoutDelay();
    },

    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      activeSend?.controller.abort();
    },
  };
}

// An item that stays stored after it was sent is sent again at the next start, which is idempotent.
function logStorageError(error: unknown): void {
  console.warn('the outbox could not update its storage', error);
}
