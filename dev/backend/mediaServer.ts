import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { verifySignedQuery } from '../../functions/src/media/urlSignature';
import { getContentTypePath, getObjectPath } from './directoryStorage';

export interface MediaServerOptions {
  directory: string;
  signingSecret: string;
  host: string;
  port: number;
}

export interface MediaServer {
  close(): Promise<void>;
}

/** Serves the signed read URLs of a directory storage, on any path and with Range support. */
export async function startMediaServer(options: MediaServerOptions): Promise<MediaServer> {
  const { directory, signingSecret, host, port } = options;
  const app = express();

  app.use((_request, response, next) => {
    response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': 'Range' });
    next();
  });

  app.get('/{*path}', async (request, response) => {
    const key = verifySignedQuery({ secret: signingSecret, purpose: 'read' }, request.query);
    if (key === null) return response.sendStatus(403);
    const objectPath = getObjectPath(directory, key);
    if (!existsSync(objectPath)) return response.sendStatus(404);
    response.setHeader('Content-Type', await readFile(getContentTypePath(directory, key), 'utf8'));
    return response.sendFile(path.basename(objectPath), { root: path.resolve(directory) });
  });

  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
