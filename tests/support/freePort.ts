import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/addresses';

export async function findFreePort() {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
