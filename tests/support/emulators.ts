import { randomUUID } from 'node:crypto';
import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/addresses';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${DEV_PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

export const FIRESTORE_EMULATOR_URL = `http://${process.env.FIRESTORE_EMULATOR_HOST}`;

/** A project of its own isolates a test's data, and no emulated trigger runs for it. */
export function createProjectId() {
  return `demo-${randomUUID().slice(0, 18)}`;
}
