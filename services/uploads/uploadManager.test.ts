import { AppError } from '@clubform/domain/errors';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createMemoryStorage } from '@/tests/support/memoryStorage';
import { createMemoryFileSystem } from '@/tests/support/uploadClient';
import { openUploadManager } from './uploadManager';

it('doubles the delay between attempts up to MAX_RETRY_DELAY_MS', async () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const attemptTimesSec = [];
  async function createUpload() {
    attemptTimesSec.push(Date.now() / 1000);
    throw new AppError('unavailable', 'the backend is down');
  }
  const fileSystem = createMemoryFileSystem();
  const manager = await openUploadManager({
    services: { fileSystem, mediaStore: { createUpload } },
    storage: createMemoryStorage(),
    userId: 'player',
    createId: () => 'upload',
    onChange: () => {},
    onProgress: () => {},
  });
  manager.setOnline(true);

  await manager.add({ uri: fileSystem.writeFile(new Uint8Array(1)), sizeBytes: 1 });
  await vi.advanceTimersByTimeAsync(100_000);

  expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});
