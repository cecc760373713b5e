import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import { DEV_PORTS, LOOPBACK_HOST } from '../addresses';
import { PrerequisiteError } from './prerequisites';
import type { CommandScope } from './runCommand';

const APP_PORTS = [DEV_PORTS.auth, DEV_PORTS.firestore, DEV_PORTS.functions, DEV_PORTS.media];

export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanAddress) throw new PrerequisiteError('--lan needs a network with an IPv4 address.');
  return lanAddress.address;
}

/** Makes the ports that the app uses reachable at lanAddress; the rest stay on loopback. */
export async function forwardAppPorts(scope: CommandScope, lanAddress: string): Promise<void> {
  for (const port of APP_PORTS) {
    // pipeline closes both sockets when either fails, and the app then reconnects.
    const server = createServer((socket) =>
      pipeline(socket, connect(port, LOOPBACK_HOST), socket, noop),
    );
    scope.defer(() => server.close());
    await once(server.listen(port, lanAddress), 'listening');
  }
}
