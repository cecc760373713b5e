import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { AppError } from '@clubform/domain/errors';
import { UPLOAD_PART_SIZE_BYTES } from '@clubform/domain/limits';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openUploadManager } from '@/services/uploads/uploadManager';
import { readUploadedFile } from '../../functions/src/media/uploadParts';
import { createMemoryStorage } from '../support/memoryStorage';
import { createUploadClient } from '../support/uploadClient';
import { createUploadFixture, TODAY } from '../support/uploadFixture';

const FILE = randomBytes(UPLOAD_PART_SIZE_BYTES + 1000);
const STAGES = [
  'createUpload',
  'createVideo',
  'part 0',
  'part 1',
  'completeUpload',
  'confirmVideo',
];
const POLLING = { timeout: 30_000, interval: 10 };

async function createManagerFixture() {
  const fixture = await createUploadFixture();
  const client = createUploadClient(fixture);
  const storage = createMemoryStorage();
  const state = { uploads: [], requests: [] };
  const faults = new Map();

  client.network.send = (name, sendRequest) => {
    state.requests.push(name);
    const fault = faults.get(name)?.shift();
    return fault ? fault(sendRequest) : sendRequest();
  };

  async function openManager(userId = fixture.team.player) {
    const manager = await openUploadManager({
      services: client,
      storage,
      userId,
      createId: randomUUID,
      onChange: (uploads) => (state.uploads = uploads),
      onProgress: () => {},
    });
    onTestFinished(manager.close);
    manager.setOnline(true);
    return manager;
  }

  /** Replaces the next request of that name with fault(sendRequest). Resolves once it has run. */
  function injectFault(name, fault) {
    return new Promise((resolve) => {
      faults.set(name, [...(faults.get(name) ?? []), (send) => fault(send).finally(resolve)]);
    });
  }

  function cutConnection(name, { isDelivered = false } = {}) {
    return injectFault(name, async (sendRequest) => {
      if (isDelivered) await sendRequest();
      throw new AppError('unavailable', 'the connection was cut');
    });
  }

  const manager = await openManager();
  const addUpload = (bytes = FILE) =>
    manager.add({
      uri: client.fileSystem.writeFile(bytes),
      sizeBytes: bytes.length,
      teamId: fixture.team.teamId,
      durationSec: 20,
      movementLabel: 'Squat',
      practicedOn: TODAY,
    });
  const waitUntilEmpty = () => vi.waitUntil(() => state.uploads.length === 0, POLLING);
  const waitUntilFailed = () =>
    vi.waitUntil(() => state.uploads.find(({ status }) => status === 'failed'), POLLING);

  return {
    ...fixture,
    client,
    state,
    manager,
    openManager,
    injectFault,
    cutConnection,
    addUpload,
    waitUntilEmpty,
    waitUntilFailed,
  };
}

async function expectOneIntactVideo({ context, listData, tasks }) {
  const videos = await listData('videos');
  expect(videos).toMatchObject([{ status: 'uploaded' }]);
  expect(tasks).toHaveLength(1);
  const stored = await buffer(readUploadedFile(context.storage, videos[0].id, FILE.length));
  expect(stored.equals(FILE)).toBe(true);
}

describe.each([
  ['request', false],
  ['response', true],
])('when the %s is lost', (_name, isDelivered) => {
  it.each(STAGES)('uploads exactly once after a cut at %s', async (stage) => {
    const fixture = await createManagerFixture();
    const cut = fixture.cutConnection(stage, { isDelivered });
    await fixture.addUpload();
    await cut;

    fixture.manager.setOnline(true);
    await fixture.waitUntilEmpty();

    await expectOneIntactVideo(fixture);
  });
});

describe('an interrupted upload', () => {
  it('sends only the missing part after a restart', async () => {
    const fixture = await createManagerFixture();
    const cut = fixture.cutConnection('part 1');
    await fixture.addUpload();
    await cut;
    // Part 0 is sent at the same time, and would be repeated if the restart aborted it.
    await expect.poll(fixture.listObjectKeys, POLLING).toHaveLength(1);
    fixture.manager.close();

    await fixture.openManager();
    await fixture.waitUntilEmpty();

    const partRequests = fixture.state.requests.filter((name) => name.startsWith('part'));
    expect(partRequests).toEqual(['part 0', 'part 1', 'part 1']);
  });

  it('retries by itself after storage was down', async () => {
    const fixture = await createManagerFixture();
    void fixture.injectFault('part 0', async () => ({ status: 503, body: '' }));

    await fixture.addUpload();
    await fixture.waitUntilEmpty();

    await expectOneIntactVideo(fixture);
  });

  it('is not shown to another account on the device', async () => {
    const fixture = await createManagerFixture();
    fixture.manager.setOnline(false);
    await fixture.addUpload();
    fixture.manager.close();

    await fixture.openManager(fixture.team.teammate);

    expect(fixture.state.uploads).toEqual([]);
  });
});

describe('a refused upload URL', () => {
  const refuseUrl = async () => ({ status: 403, body: '' });

  it('is requested again', async () => {
    const fixture = await createManagerFixture();
    void fixture.injectFault('part 1', refuseUrl);

    await fixture.addUpload();
    await fixture.waitUntilEmpty();

    expect(fixture.state.requests.slice(3, 6)).toEqual(['part 1', 'resumeUpload', 'part 1']);
  });

  it('fails the upload when the new URL is refused too', async () => {
    const fixture = await createManagerFixture();
    void fixture.injectFault('part 0', refuseUrl);
    void fixture.injectFault('part 0', refuseUrl);

    await fixture.addUpload();

    expect(await fixture.waitUntilFailed()).toMatchObject({ errorCode: 'forbidden' });
  });
});

describe('a failed upload', () => {
  it('does not block the next one', async () => {
    const fixture = await createManagerFixture();
    void fixture.injectFault('createUpload', () =>
      Promise.reject(new AppError('storage_full', '')),
    );

    await fixture.addUpload();
    await fixture.addUpload();

    await expect.poll(() => fixture.tasks, POLLING).toHaveLength(1);
    await expect
      .poll(() => fixture.state.uploads, POLLING)
      .toMatchObject([{ errorCode: 'storage_full' }]);
  });

  it('starts over on retry when the backend has removed it', async () => {
    const fixture = await createManagerFixture();
    void fixture.injectFault('part 1', async (sendRequest) => {
      await fixture.callAs('player', 'deleteVideo', { videoId: fixture.state.uploads[0].key });
      return sendRequest();
    });
    await fixture.addUpload();

    await fixture.manager.retry((await fixture.waitUntilFailed()).id);
    await fixture.waitUntilEmpty();

    await expectOneIntactVideo(fixture);
  });
});

describe('cancelling', () => {
  it.each(STAGES)('during %s leaves nothing on the backend or the device', async (stage) => {
    const fixture = await createManagerFixture();
    const { manager, state, client, listData, listObjectKeys } = fixture;
    void fixture.injectFault(stage, async (sendRequest) => {
      await manager.cancel(state.uploads[0].id);
      return sendRequest();
    });

    await fixture.addUpload();
    await fixture.waitUntilEmpty();

    expect([await listData('videos'), await listData('media'), await listObjectKeys()]).toEqual([
      [],
      [],
      [],
    ]);
    expect(client.fileSystem.files.size).toBe(0);
  });

  it('while offline deletes the row once the connection returns', async () => {
    const fixture = await createManagerFixture();
    const cut = fixture.cutConnection('part 1');
    await fixture.addUpload();
    await cut;
    fixture.manager.setOnline(false);

    await fixture.manager.cancel(fixture.state.uploads[0].id);
    fixture.manager.setOnline(true);
    await fixture.waitUntilEmpty();

    expect(await fixture.listData('videos')).toEqual([]);
  });
});
