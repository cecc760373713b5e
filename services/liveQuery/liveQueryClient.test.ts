import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createMemoryStorage } from '@/tests/support/memoryStorage';
import { createLiveQueryClient } from './liveQueryClient';
import { createQueryCache, MAX_CACHE_ENTRY_COUNT } from './queryCache';

const schema = z.array(z.string());

function createQuery(teamId = 'team-a', key = 'posts') {
  return { key, teamId, cache: { schema, truncate: (items) => items } };
}

/** Opens query as a newly started app would, over the given storage. */
async function openQuery(storage, query = createQuery(), userId = 'maya') {
  const observers = [];
  const subscription = { unsubscribe: vi.fn(), request: vi.fn() };
  const client = createLiveQueryClient((_query, observer) => {
    observers.push(observer);
    return subscription;
  }, createQueryCache(storage));
  const entry = client.getEntry(userId, query);
  const close = entry.subscribe(() => {});
  await vi.advanceTimersByTimeAsync(0);
  return { client, entry, observers, subscription, close };
}

async function createFilledStorage() {
  const storage = createMemoryStorage();
  const { observers } = await openQuery(storage);
  observers[0].onData(() => ['cached post']);
  await vi.advanceTimersByTimeAsync(0);
  return storage;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => vi.useRealTimers());

it('shows the cached result before the server answers', async () => {
  const { entry } = await openQuery(await createFilledStorage());

  expect(entry.getState()).toMatchObject({ data: ['cached post'], isFromCache: true });
});

it.each([
  ['another account', createQuery(), 'jun'],
  ['another team', createQuery('team-b'), 'maya'],
])('does not show a cached result to %s', async (_name, query, userId) => {
  const { entry } = await openQuery(await createFilledStorage(), query, userId);

  expect(entry.getState()).toEqual({ status: 'loading' });
});

it.each([
  ['leaving the team', 'maya'],
  ['sign-out', null],
])('empties the cache after %s', async (_name, userId) => {
  const storage = await createFilledStorage();

  await createQueryCache(storage).retain(userId, []);

  expect(await storage.getAllKeys()).toEqual([]);
});

it('keeps the data after a listener error', async () => {
  const { entry, observers } = await openQuery(await createFilledStorage());

  observers[0].onError({ code: 'internal' });

  expect(entry.getState().data).toEqual(['cached post']);
});

it('replaces cached data with not-found when the rules deny the query', async () => {
  const { entry, observers } = await openQuery(await createFilledStorage());

  observers[0].onError({ code: 'permission-denied' });

  expect(entry.getState()).toEqual({ status: 'not-found' });
});

it('doubles the delay before each resubscription', async () => {
  const { observers } = await openQuery(createMemoryStorage());
  const delaysMs = [];

  for (let attempt = 0; attempt < 3; attempt++) {
    const startMs = Date.now();
    observers[attempt].onError({ code: 'internal' });
    vi.advanceTimersToNextTimer();
    delaysMs.push(Date.now() - startMs);
  }

  expect(delaysMs).toEqual([1000, 2000, 4000]);
});

it('shares one listener between readers', async () => {
  const { client, observers } = await openQuery(createMemoryStorage());

  client.getEntry('maya', createQuery()).subscribe(() => {});

  expect(observers).toHaveLength(1);
});

it('unsubscribes when the last reader leaves', async () => {
  const { subscription, close } = await openQuery(createMemoryStorage());

  close();

  expect(subscription.unsubscribe).toHaveBeenCalledOnce();
});

it('requests each lookup id once', async () => {
  const { entry, subscription } = await openQuery(createMemoryStorage());

  entry.request(['maya', 'jun', 'maya']);
  entry.request(['jun', 'dana']);

  expect(subscription.request.mock.calls).toEqual([[['maya', 'jun']], [['dana']]]);
});

it('evicts the oldest entries beyond MAX_CACHE_ENTRY_COUNT', async () => {
  const cache = createQueryCache(createMemoryStorage());
  const getAddress = (index) => ({ userId: 'maya', teamId: 'team-a', key: `query-${index}` });

  for (let index = 0; index <= MAX_CACHE_ENTRY_COUNT; index++) {
    await cache.write(getAddress(index), ['post']);
    vi.advanceTimersByTime(1);
  }

  expect(await cache.read(getAddress(0), schema)).toBeNull();
  expect(await cache.read(getAddress(MAX_CACHE_ENTRY_COUNT), schema)).toEqual(['post']);
});

it('evicts no entry that has a reader', async () => {
  const storage = createMemoryStorage();
  const { client, observers } = await openQuery(storage);
  observers[0].onData(() => ['cached post']);

  for (let index = 1; index <= 2 * MAX_CACHE_ENTRY_COUNT; index++) {
    const close = client
      .getEntry('maya', createQuery('team-a', `query-${index}`))
      .subscribe(() => {});
    observers[index].onData(() => ['message']);
    close();
    await vi.advanceTimersByTimeAsync(1);
  }

  expect((await openQuery(storage)).entry.getState().data).toEqual(['cached post']);
});
