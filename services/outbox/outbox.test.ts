import { AppError } from '@clubform/domain/errors';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from '../retryDelay';
import { openOutbox, SENT_ENTRY_LIFETIME_MS } from './outbox';
import { createOutboxStorage } from './outboxStorage';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const flushPromises = () => vi.advanceTimersByTimeAsync(0);

async function startOutbox({
  storage = createMemoryStorage(),
  userId = 'maya',
  isOnline = true,
} = {}) {
  const state = { entries: [], sentBodies: [] };
  const sender = {
    send: vi.fn(async (item) => void state.sentBodies.push(item.body)),
    deleteFiles: vi.fn(async () => undefined),
  };
  const outbox = await openOutbox({
    storage: createOutboxStorage(storage, userId),
    sender,
    createId: () => crypto.randomUUID(),
    onChange: (entries) => (state.entries = entries),
  });
  outbox.setOnline(isOnline);
  await flushPromises();

  async function enqueuePost(body) {
    const id = await outbox.enqueue('team', {
      kind: 'post',
      body,
      video_id: null,
      practiced_on: '2027-01-10',
    });
    await flushPromises();
    return id;
  }
  return { outbox, state, sender, storage, enqueuePost };
}

describe('sending', () => {
  it('keeps items pending while offline', async () => {
    const { state, enqueuePost } = await startOutbox({ isOnline: false });

    await enqueuePost('first');

    expect(state).toMatchObject({
      entries: [{ body: 'first', status: 'pending' }],
      sentBodies: [],
    });
  });

  it('sends in order on reconnect', async () => {
    const { outbox, state, enqueuePost } = await startOutbox({ isOnline: false });
    for (const body of ['first', 'second', 'third']) await enqueuePost(body);

    outbox.setOnline(true);
    await flushPromises();

    expect(state.sentBodies).toEqual(['first', 'second', 'third']);
  });

  it('starts no second send while one is in flight', async () => {
    const { outbox, sender, enqueuePost } = await startOutbox();
    sender.send.mockReturnValueOnce(new Promise(() => undefined));

    await enqueuePost('first');
    await enqueuePost('second');
    outbox.setOnline(true);

    expect(sender.send).toHaveBeenCalledTimes(1);
  });

  it('lists a sent item for SENT_ENTRY_LIFETIME_MS', async () => {
    const { state, enqueuePost } = await startOutbox();
    await enqueuePost('first');
    expect(state.entries).toMatchObject([{ status: 'sent' }]);

    await vi.advanceTimersByTimeAsync(SENT_ENTRY_LIFETIME_MS);

    expect(state.entries).toEqual([]);
  });

  it('reports the progress of an upload', async () => {
    const { state, sender, enqueuePost } = await startOutbox();
    sender.send.mockImplementationOnce(
      (_item, { onProgress }) => new Promise(() => onProgress(0.4)),
    );

    await enqueuePost('first');

    expect(state.entries).toMatchObject([{ progress: 0.4 }]);
  });

  it('rejects enqueue when the item cannot be stored', async () => {
    const { state, storage, enqueuePost } = await startOutbox();
    vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(enqueuePost('first')).rejects.toThrow('disk full');

    expect(state.entries).toEqual([]);
  });
});

describe('transient errors', () => {
  it('retries the failed item before any later one', async () => {
    const { outbox, state, sender, enqueuePost } = await startOutbox({ isOnline: false });
    await enqueuePost('first');
    await enqueuePost('second');
    sender.send.mockRejectedValueOnce(new AppError('unavailable', 'no route'));

    outbox.setOnline(true);
    await vi.advanceTimersByTimeAsync(MIN_RETRY_DELAY_MS);

    expect(state.sentBodies).toEqual(['first', 'second']);
  });

  it('doubles the retry delay up to MAX_RETRY_DELAY_MS', async () => {
    const { sender, enqueuePost } = await startOutbox();
    const attemptTimesMs = [];
    sender.send.mockImplementation(async () => {
      attemptTimesMs.push(Date.now());
      throw new AppError('timeout', 'no answer');
    });

    await enqueuePost('first');
    await vi.advanceTimersByTimeAsync(31_000 + 2 * MAX_RETRY_DELAY_MS);

    const delaysMs = attemptTimesMs.slice(1).map((timeMs, index) => timeMs - attemptTimesMs[index]);
    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });
});

describe('rejected items', () => {
  async function startWithRejectedItem() {
    const context = await startOutbox();
    context.sender.send.mockRejectedValueOnce(new AppError('forbidden', 'denied'));
    return { ...context, rejectedId: await context.enqueuePost('rejected') };
  }

  it('does not block later items', async () => {
    const { state, enqueuePost } = await startWithRejectedItem();

    await enqueuePost('later');

    expect(state.sentBodies).toEqual(['later']);
  });

  it('keeps the text and the reason across a restart', async () => {
    const { outbox, storage } = await startWithRejectedItem();
    outbox.close();

    const { state } = await startOutbox({ storage });

    expect(state.entries).toMatchObject([
      { body: 'rejected', status: 'rejected', error_code: 'forbidden' },
    ]);
  });

  it('sends again on retry', async () => {
    const { outbox, state, rejectedId } = await startWithRejectedItem();

    await outbox.retry(rejectedId);
    await flushPromises();

    expect(state.sentBodies).toEqual(['rejected']);
  });

  it('deletes the item and its files on discard', async () => {
    const { outbox, sender, storage, rejectedId } = await startWithRejectedItem();

    await outbox.discard(rejectedId);

    expect(await storage.getAllKeys()).toEqual([]);
    expect(sender.deleteFiles).toHaveBeenCalledWith(expect.objectContaining({ id: rejectedId }));
  });

  it('does not restore an item that was discarded while in flight', async () => {
    const { outbox, sender, storage, enqueuePost } = await startOutbox();
    sender.send.mockImplementationOnce(
      (_item, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(new AppError('cancelled', 'aborted'))),
        ),
    );

    await outbox.discard(await enqueuePost('first'));
    await flushPromises();

    expect(await storage.getAllKeys()).toEqual([]);
  });
});

it('deletes every stored item on clear', async () => {
  const { outbox, storage, enqueuePost } = await startOutbox({ isOnline: false });
  await enqueuePost('first');
  await enqueuePost('second');

  await outbox.clear();

  expect(await storage.getAllKeys()).toEqual([]);
});

describe('restart', () => {
  it('keeps the order when the clock moved backwards', async () => {
    const { outbox, storage, enqueuePost } = await startOutbox({ isOnline: false });
    await enqueuePost('first');
    vi.setSystemTime(Date.now() - 60_000);
    await enqueuePost('second');
    outbox.close();

    const { state } = await startOutbox({ storage });

    expect(state.sentBodies).toEqual(['first', 'second']);
  });

  it('does not send an acknowledged item again', async () => {
    const { outbox, storage, enqueuePost } = await startOutbox();
    await enqueuePost('first');
    outbox.close();

    const { state } = await startOutbox({ storage });

    expect(state.sentBodies).toEqual([]);
  });

  it("does not load another user's items", async () => {
    const { storage, enqueuePost } = await startOutbox({ isOnline: false });
    await enqueuePost('first');

    const { state } = await startOutbox({ storage, userId: 'jun' });

    expect(state.entries).toEqual([]);
  });

  it('loads the other items when one is corrupt', async () => {
    const { storage, enqueuePost } = await startOutbox({ isOnline: false });
    await enqueuePost('first');
    await storage.setItem('outbox/maya/team/corrupt', '{"kind":');
    vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    const { state } = await startOutbox({ storage });

    expect(state.sentBodies).toEqual(['first']);
  });
});
