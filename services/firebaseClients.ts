import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { AppConfig } from './appConfig';

export interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function createFirebaseClients(
  config: AppConfig,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(config.firebase);
  return {
    auth: initializeAuth(app, { persistence }),
    // Eager collection drops a document with its last listener, so none outlives a sign-out.
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
  };
}
