import { AppError, errorCodeSchema, type ErrorCode } from '@clubform/domain/errors';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'forbidden',
  'not-found': 'not_found',
  unavailable: 'unavailable',
  aborted: 'unavailable',
  internal: 'unavailable',
  'resource-exhausted': 'unavailable',
  'functions/resource-exhausted': 'unavailable',
  'deadline-exceeded': 'timeout',
  unauthenticated: 'unauthenticated',
  // The Functions SDK reports a request that got no response as "internal".
  'functions/internal': 'unavailable',
  'functions/unavailable': 'unavailable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'auth/network-request-failed': 'unavailable',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/user-disabled': 'account_disabled',
  'auth/too-many-requests': 'rate_limited',
  'auth/requires-recent-login': 'recent_sign_in_required',
  'auth/user-token-expired': 'unauthenticated',
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z.object({ code: errorCodeSchema }).optional().catch(undefined),
});

/** Converts an error of the Auth, Firestore or Functions SDK. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { data } = firebaseErrorSchema.safeParse(error);
  const code = data?.details?.code ?? ERROR_CODES_BY_FIREBASE_CODE[data?.code ?? ''] ?? 'unknown';
  const isOffline = code === 'unavailable' && !onlineManager.isOnline();
  return new AppError(isOffline ? 'offline' : code, String(error), { cause: error });
}
