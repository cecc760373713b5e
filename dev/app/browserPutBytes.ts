import { AppError } from '@clubform/domain/errors';
import { PUT_HEADERS, type PutBytes } from '@/services/media/putBytes';

/** Uses XMLHttpRequest because fetch reports no upload progress. */
export const browserPutBytes: PutBytes = ({ url, bytes, onProgress, signal }) =>
  new Promise((resolve, reject) => {
    if (signal?.aborted) return reject(new AppError('cancelled', 'signal is already aborted'));
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    signal?.addEventListener('abort', abortRequest);

    request.upload.onprogress = (event) => onProgress?.(event.loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new AppError('unavailable', 'the upload request failed'));
    request.onabort = () => reject(new AppError('cancelled', 'signal was aborted'));
    request.onloadend = () => signal?.removeEventListener('abort', abortRequest);

    request.open('PUT', url);
    request.setRequestHeader('Content-Type', PUT_HEADERS['Content-Type']);
    request.send(bytes);
  });
