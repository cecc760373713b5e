import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { createDirectoryStorage } from '../../dev/backend/directoryStorage';
import { startMediaServer } from '../../dev/backend/mediaServer';
import { findFreePort } from './freePort';

/** A directory storage whose read URLs work until the test file ends. */
export async function startServedStorage() {
  const directory = await mkdtemp(path.join(tmpdir(), 'clubform-storage-'));
  const signingSecret = 'test-signing-secret-of-32-characters';
  const port = await findFreePort();
  const server = await startMediaServer({ directory, signingSecret, host: LOOPBACK_HOST, port });
  afterAll(async () => {
    await server.close();
    await rm(directory, { recursive: true });
  });
  const baseUrl = `http://${LOOPBACK_HOST}:${port}/media`;
  return createDirectoryStorage({ directory, baseUrl, signingSecret });
}
