import type { BrowserContextOptions } from '@playwright/test';
import type { Auth } from 'firebase-admin/auth';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { DEV_APP_CONFIG, DEV_PORTS, LOOPBACK_HOST, PREVIEW_URL } from '../addresses';
import { TEST_PASSWORD } from '../testLogins';

export function getEmail(userId: string): string {
  return `${userId}@clubform.test`;
}

/** Creates the Auth account of userId unless it exists, and returns its email address. */
export async function ensureAuthUser(adminAuth: Auth, userId: string): Promise<string> {
  const { users } = await adminAuth.getUsers([{ uid: userId }]);
  const user =
    users[0] ??
    (await adminAuth.createUser({
      uid: userId,
      email: getEmail(userId),
      password: TEST_PASSWORD,
      emailVerified: true,
    }));
  return user.email ?? getEmail(userId);
}

/** The browser storage of a preview in which userId has signed in before. */
export async function createSignedInState(
  adminAuth: Auth,
  userId: string,
): Promise<BrowserContextOptions['storageState']> {
  const email = await ensureAuthUser(adminAuth, userId);
  const app = initializeApp(DEV_APP_CONFIG.firebase);
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}`, { disableWarnings: true });
  const { user } = await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
  const name = `firebase:authUser:${DEV_APP_CONFIG.firebase.apiKey}:${app.name}`;
  const value = JSON.stringify(user.toJSON());
  await deleteApp(app);
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage: [{ name, value }] }] };
}
