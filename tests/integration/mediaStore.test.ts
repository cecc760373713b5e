import { describe, expect, it, vi } from 'vitest';
import { describeMediaStore } from '../support/mediaStoreContract';
import { startServedStorage } from '../support/servedStorage';
import { createUploadClient } from '../support/uploadClient';
import { createPhoto, createUploadFixture } from '../support/uploadFixture';

const storage = await startServedStorage();

describeMediaStore('backend MediaStore', { describe, it, expect }, async () => {
  const { mediaStore, fileSystem } = createUploadClient(await createUploadFixture({ storage }));
  return {
    mediaStore,
    photo: await createPhoto(),
    writeFile: fileSystem.writeFile,
    readUrl: async (url) => {
      const response = await fetch(url);
      return response.ok ? new Uint8Array(await response.arrayBuffer()) : [];
    },
  };
});

describe('getReadUrl', () => {
  it('joins 60 simultaneous calls into two requests', async () => {
    const { mediaStore, network } = createUploadClient(await createUploadFixture());
    const send = vi.spyOn(network, 'send');

    await Promise.allSettled(
      Array.from({ length: 60 }, (_, index) => mediaStore.getReadUrl(`key-${index}`)),
    );

    expect(send).toHaveBeenCalledTimes(2);
  });
});
