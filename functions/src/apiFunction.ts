import { AppError } from '@clubform/domain/errors';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import type { GetContext } from './core/backendContext';
import type { CloudFunctions } from './core/cloudFunctions';
import type { Caller, PublicCaller } from './core/operationHandler';
import { runOperation } from './runOperation';

function getCaller({ auth, rawRequest }: CallableRequest): Caller | PublicCaller {
  // Google's front end appends the client address; earlier entries come from the client itself.
  const ipAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
  if (!auth) return { ipAddress };
  return { ipAddress, userId: auth.uid, authTimeMs: auth.token.auth_time * 1000 };
}

/** One callable serves every operation, so a single warm instance answers all of them. */
export function createApiFunction(getContext: GetContext): CloudFunctions {
  return {
    api: onCall({ memory: '1GiB', concurrency: 40 }, async (request) => {
      try {
        return await runOperation(getContext(), getCaller(request), request.data);
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        throw new HttpsError('failed-precondition', error.message, { code: error.code });
      }
    }),
  };
}
