import { AppError } from '@clubform/domain/errors';

/** A request that sends and receives nothing for this long has lost its connection. */
const IDLE_TIMEOUT_MS = 45_000;

export interface PutRequest {
  url: string;
  bytes: Uint8Array<ArrayBuffer>;
  onProgress?: (sentBytes: number) => void;
  signal?: AbortSignal;
}

export interface PutResponse {
  status: number;
  body: string;
}

export type PutBytes = (request: PutRequest) => Promise<PutResponse>;

/** Uses XMLHttpRequest because fetch reports no upload progress. */
export const putBytesWithProgress: PutBytes = ({ url, bytes, onProgress, signal }) =>
  new Promise((resolve, reject) => {
    if (signal?.aborted) return reject(new AppError('cancelled', 'signal is already aborted'));
    const request = new XMLHttpRequest();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function abortRequest(error: AppError): void {
      reject(error);
      request.abort();
    }
    function cancelRequest(): void {
      abortRequest(new AppError('cancelled', 'signal was aborted'));
    }
    function restartIdleTimer(): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(
        () => abortRequest(new AppError('timeout', `no progress for ${IDLE_TIMEOUT_MS} ms`)),
        IDLE_TIMEOUT_MS,
      );
    }

    request.upload.onprogress = (event) => {
      restartIdleTimer();
      onProgress?.(event.loaded);
    };
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new AppError('unavailable', 'the upload request failed'));
    request.ontimeout = () => reject(new AppError('timeout', 'the upload request timed out'));
    request.onloadend = () => {
      clearTimeout(idleTimer);
      signal?.removeEventListener('abort', cancelRequest);
    };
    signal?.addEventListener('abort', cancelRequest);

    request.open('PUT', url);
    // Cloud Functions provides no rawBody without a Content-Type.
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    restartIdleTimer();
    request.send(bytes);
  });
