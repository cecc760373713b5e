import { AppError } from '@clubform/domain/errors';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { PUT_HEADERS, type PutBytes } from './putBytes';

/**
 * Sends through a temporary file and a native upload task. React Native's XMLHttpRequest would
 * base64-encode each part on the JavaScript thread, and fetch reports no upload progress.
 */
export const nativePutBytes: PutBytes = async ({ url, bytes, onProgress, signal }) => {
  const file = new File(Paths.cache, `upload-part-${randomUUID()}`);
  file.create();
  try {
    file.write(bytes);
    return await file.upload(url, {
      httpMethod: 'PUT',
      headers: PUT_HEADERS,
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
      signal,
    });
  } catch (error) {
    const code = signal?.aborted ? 'cancelled' : 'unavailable';
    throw new AppError(code, 'the upload task did not finish', { cause: error });
  } finally {
    if (file.exists) file.delete();
  }
};
