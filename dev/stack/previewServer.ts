import { once } from 'node:events';
import path from 'node:path';
import { execa } from 'execa';
import express from 'express';
import { LOOPBACK_HOST, PREVIEW_PORT } from '../addresses';
import { CACHE_DIRECTORY, DEV_DIRECTORY } from './paths';
import type { CommandScope } from './runCommand';

const PREVIEW_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');

/** Exports the dev entry as an optimized web build. */
export async function buildPreview(scope: CommandScope): Promise<void> {
  await execa('expo', ['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY], {
    cwd: DEV_DIRECTORY,
    preferLocal: true,
    cancelSignal: scope.signal,
    stdout: 'ignore',
    stderr: 'inherit',
  });
}

/** Serves the result of buildPreview at PREVIEW_URL. */
export async function servePreview(scope: CommandScope): Promise<void> {
  const app = express();
  app.use(express.static(PREVIEW_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }));
  const server = app.listen(PREVIEW_PORT, LOOPBACK_HOST);
  scope.defer(() => server.close().closeAllConnections());
  await once(server, 'listening');
}
