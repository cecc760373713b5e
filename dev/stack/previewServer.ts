import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import express from 'express';
import { LOOPBACK_HOST, PREVIEW_PORT } from '../addresses';
import { CACHE_DIRECTORY, DEV_DIRECTORY } from './paths';
import { findChromium, requireFreePort } from './prerequisites';
import type { CommandScope } from './runCommand';

const PREVIEW_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');

/** Exports the dev entry as an optimized web build, and serves it at PREVIEW_URL. */
export async function startPreview(scope: CommandScope): Promise<void> {
  findChromium();
  await requireFreePort(PREVIEW_PORT);
  // Metro's default leaves one core idle, which is half of a 2-core machine.
  const options = [`--output-dir=${PREVIEW_DIRECTORY}`, `--max-workers=${availableParallelism()}`];
  await execa('expo', ['export', '--platform=web', ...options], {
    cwd: DEV_DIRECTORY,
    preferLocal: true,
    cancelSignal: scope.signal,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const app = express();
  app.use(express.static(PREVIEW_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }));
  const server = app.listen(PREVIEW_PORT, LOOPBACK_HOST);
  scope.defer(() => server.close().closeAllConnections());
  await once(server, 'listening');
}
