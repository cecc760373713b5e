import { randomUUID } from 'node:crypto';
import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/addresses';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${DEV_PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

export const FIRESTORE_EMULATOR_URL = `http://${process.env.FIRESTORE_EMULATOR_HOST}`;

const AUTH_EMULATOR_URL = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;

/** A project of its own isolates a test's data, and no emulated trigger runs for it. */
export function createProjectId() {
  return `demo-${randomUUID().slice(0, 18)}`;
}

// A new project costs the Firestore emulator about ten times as much as emptying a used one.
const emptyProjectIds = [];

/** Returns an empty project that no other test uses until releaseProjectId. */
export function acquireProjectId() {
  return emptyProjectIds.pop() ?? createProjectId();
}

export async function releaseProjectId(projectId) {
  const urls = [
    `${FIRESTORE_EMULATOR_URL}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    `${AUTH_EMULATOR_URL}/emulator/v1/projects/${projectId}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, {
      method: 'DELETE',
      headers: { Authorization: 'Bearer owner' },
    });
    if (!response.ok)
      throw new Error(`DELETE ${url} returned HTTP ${response.status}: expected 200`);
    await response.arrayBuffer();
  }
  emptyProjectIds.push(projectId);
}
