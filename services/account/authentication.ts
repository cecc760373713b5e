import { AppError, getErrorCode } from '@clubform/domain/errors';
import { SIGN_IN_TIMEOUT_MS } from '@clubform/domain/limits';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type Auth,
  type User,
} from 'firebase/auth';
import { runOnline } from '../runOnline';
import type { Services } from '../services';

export interface PasswordCredentials {
  email: string;
  password: string;
}

export interface AuthIdentity {
  email: string;
  isEmailVerified: boolean;
  hasPassword: boolean;
}

function runAuthRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return runOnline(sendRequest, SIGN_IN_TIMEOUT_MS);
}

function requireCurrentUser(auth: Auth): User {
  if (!auth.currentUser) throw new AppError('unauthenticated', 'auth.currentUser is null');
  return auth.currentUser;
}

export async function signInWithPassword(
  { auth }: Services,
  { email, password }: PasswordCredentials,
): Promise<void> {
  await runAuthRequest(() => signInWithEmailAndPassword(auth, email, password));
}

export async function signUpWithPassword(
  { auth }: Services,
  { email, password }: PasswordCredentials,
): Promise<void> {
  await runAuthRequest(() => createUserWithEmailAndPassword(auth, email, password));
}

export async function requestEmailCode({ callOperation }: Services, email: string): Promise<void> {
  await runAuthRequest(() => callOperation('requestSignInCode', { email }));
}

/** Also serves as reauthentication. onPasswordInvalidated runs even after a timeout. */
export function signInWithCode(
  { auth, callOperation }: Services,
  credentials: { email: string; code: string },
  onPasswordInvalidated: () => void,
): Promise<void> {
  return runAuthRequest(async () => {
    const result = await callOperation('redeemSignInCode', credentials);
    if (result.wasPasswordInvalidated) onPasswordInvalidated();
    await signInWithCustomToken(auth, result.customToken);
  });
}

export async function reauthenticateWithPassword(
  { auth }: Services,
  { email, password }: PasswordCredentials,
): Promise<void> {
  const credential = EmailAuthProvider.credential(email, password);
  await runAuthRequest(() => reauthenticateWithCredential(requireCurrentUser(auth), credential));
}

/** Resolves for an address without an account too, so that the screen reveals nothing. */
export async function requestPasswordReset({ auth }: Services, email: string): Promise<void> {
  try {
    await runAuthRequest(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (getErrorCode(error) !== 'invalid_credentials') throw error;
  }
}

export function setPassword({ auth }: Services, password: string): Promise<void> {
  return runAuthRequest(() => updatePassword(requireCurrentUser(auth), password));
}

export function verifyEmail({ auth, callOperation }: Services, code: string): Promise<void> {
  return runAuthRequest(async () => {
    await callOperation('verifyEmail', { code });
    await requireCurrentUser(auth).reload();
  });
}

export function endAuthSession({ auth }: Services): Promise<void> {
  return signOut(auth);
}

/** Unlike onAuthStateChanged, this also reports a reload of the same user. */
export function subscribeToIdentity(
  auth: Auth,
  onChange: (identity: AuthIdentity | null) => void,
): () => void {
  return onIdTokenChanged(auth, (user) => {
    if (!user?.email) return onChange(null);
    const providerIds = user.providerData.map((provider) => provider.providerId);
    onChange({
      email: user.email,
      isEmailVerified: user.emailVerified,
      hasPassword: providerIds.includes(EmailAuthProvider.PROVIDER_ID),
    });
  });
}
