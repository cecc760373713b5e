import { AppError } from '@clubform/domain/errors';
import { onlineManager } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { toAppError } from './firebaseErrors';

const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * Runs a Firebase request that needs a connection, and rejects only with an AppError.
 * Without the timeout, a Firestore write would stay unsettled while the server is unreachable.
 */
export async function runOnline<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new AppError('offline', 'the device has no connection');
  try {
    return await pTimeout(sendRequest(), {
      milliseconds: timeoutMs,
      message: new AppError('timeout', `no response within ${timeoutMs} ms`),
    });
  } catch (error) {
    throw toAppError(error);
  }
}
