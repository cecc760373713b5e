import type { BackendDependencies } from '../../functions/src/core/backendContext';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../addresses';
import { seedMessages } from './demoMessages';
import { seedCoachFeedback, seedPosts } from './demoPosts';
import { seedPracticeLogs } from './demoPractice';
import { seedTeams } from './demoTeams';
import { seedVideos } from './demoVideos';

const COMPLETION_MARKER_PATH = 'dev_seed/completed';

/** Removes what an interrupted seed left behind. */
async function clearEmulators(): Promise<void> {
  const projectPath = `emulator/v1/projects/${DEV_PROJECT_ID}`;
  const urls = [
    `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}/${projectPath}/accounts`,
    `http://${LOOPBACK_HOST}:${DEV_PORTS.firestore}/${projectPath}/databases/(default)/documents`,
  ];
  await Promise.all(urls.map((url) => fetch(url, { method: 'DELETE' })));
}

/** Fills the emulators with the demo teams, unless an earlier run already did. */
export async function seedDemo(backend: BackendDependencies): Promise<void> {
  const { db } = backend;
  if ((await db.doc(COMPLETION_MARKER_PATH).get()).exists) return;

  console.log('Creating the demo teams (first run only)');
  await clearEmulators();
  await seedTeams(backend);
  await seedPracticeLogs(db);
  const latestVideoIds = await seedVideos(backend);
  await seedPosts(db, latestVideoIds);
  const mayaVideoId = latestVideoIds.get('maya');
  if (mayaVideoId) await seedCoachFeedback(db, mayaVideoId);
  await seedMessages(db);
  await db.doc(COMPLETION_MARKER_PATH).set({});
}
