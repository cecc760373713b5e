import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { memoize } from 'es-toolkit';
import { afterAll } from 'vitest';
import { createProjectId } from './emulators';
import { createTeamFixture } from './teamFixture';

/** Callers for getDb, by whether they belong to the fixture's team. */
export const MEMBERS = ['player', 'teammate', 'coach'];
export const NON_MEMBERS = ['outsider', 'removed', 'signedOut'];

/**
 * Loads firestore.rules into a new project. adminDb bypasses the rules;
 * getClientDb(userId) obeys them, and getClientDb(null) is signed out.
 */
export async function createRulesEnvironment() {
  // The SDK logs each denied write, which these tests cause on purpose.
  setLogLevel('silent');
  const projectId = createProjectId();
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  const adminApp = initializeApp({ projectId }, projectId);
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
    await deleteApp(adminApp);
  });

  const getClientDb = memoize((userId) =>
    (userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext()
    ).firestore(),
  );
  return { adminDb: getFirestore(adminApp), getClientDb };
}

/**
 * Adds a team fixture. getDb(caller) takes the name of one of its users, such as 'coach', or
 * 'signedOut'.
 */
export async function createTeamRulesEnvironment() {
  const { adminDb, getClientDb } = await createRulesEnvironment();
  const team = await createTeamFixture(adminDb);
  return { adminDb, getClientDb, team, getDb: (caller) => getClientDb(team[caller] ?? null) };
}
