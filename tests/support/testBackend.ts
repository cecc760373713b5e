import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, onTestFinished } from 'vitest';
import { createDirectoryStorage } from '../../dev/backend/directoryStorage';
import { builtInCoach } from '../../functions/src/ai-coach/builtInCoach';
import { runOperation } from '../../functions/src/runOperation';
import { acquireProjectId, releaseProjectId } from './emulators';
import { listMissingIndexes } from './missingIndexes';

/**
 * Runs the backend's handlers in this process, on an empty emulator project, for one test.
 * Tasks, pushes and emails are recorded. overrides replaces parts of the context.
 * The test fails if one of its queries needs an index that firestore.indexes.json lacks.
 */
export function createTestBackend(overrides = {}) {
  const projectId = acquireProjectId();
  const app = initializeApp({ projectId }, projectId);
  const storageDirectory = mkdtempSync(path.join(tmpdir(), 'clubform-storage-'));
  onTestFinished(async () => {
    // Work that outlives the test must not write to the next one's project.
    await getFirestore(app).terminate();
    await deleteApp(app);
    rmSync(storageDirectory, { recursive: true, force: true });
    expect(await listMissingIndexes(projectId), 'missing from firestore.indexes.json').toEqual([]);
    await releaseProjectId(projectId);
  });

  const tasks = [];
  const pushes = [];
  const emails = [];
  const signingSecret = 'test-signing-secret-of-32-characters';
  const context = {
    db: getFirestore(app),
    auth: getAuth(app),
    storage: createDirectoryStorage({
      directory: storageDirectory,
      baseUrl: 'http://127.0.0.1/media',
      signingSecret,
    }),
    taskQueue: { enqueue: async (name, payload) => void tasks.push({ name, payload }) },
    pushSender: { send: async (userId, payload) => void pushes.push({ userId, payload }) },
    mailer: { send: async (email) => void emails.push(email) },
    coachModel: builtInCoach,
    settings: {
      signingSecret,
      uploadUrl: 'http://127.0.0.1/uploadPart',
      safeguardingEmail: 'safeguarding@school.example',
      poseModelDirectory: path.resolve('functions/models'),
    },
    ...overrides,
  };

  /** userId null calls as a signed-out user. */
  function callOperation(userId, name, input = {}, callerOverrides = {}) {
    const identity = userId ? { userId, authTimeMs: Date.now() } : {};
    const caller = { ipAddress: '127.0.0.1', ...identity, ...callerOverrides };
    return runOperation(context, caller, { name, input });
  }

  return { context, db: context.db, callOperation, tasks, pushes, emails, storageDirectory };
}
