import { logger } from 'firebase-functions';
import { onRequest } from 'firebase-functions/https';
import type { GetContext } from '../core/backendContext';
import type { CloudFunctions } from '../core/cloudFunctions';
import { handlePartRequest } from './handlePartRequest';

export function createMediaFunctions(getContext: GetContext): CloudFunctions {
  return {
    // Each request holds its 8 MiB part in memory. CORS is safe: no cookie authenticates it.
    uploadPart: onRequest(
      { memory: '1GiB', concurrency: 20, timeoutSeconds: 300, cors: true },
      async (request, response) => {
        try {
          const { status, message } = await handlePartRequest(getContext(), request);
          response.status(status).type('text').send(message);
        } catch (error) {
          logger.error('storing a part failed', error);
          response.sendStatus(503);
        }
      },
    ),
  };
}
