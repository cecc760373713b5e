import { getErrorCode, type ErrorCode } from '@clubform/domain/errors';
import type { OutboxItem } from './outboxItem';

export interface SendOptions {
  signal: AbortSignal;
  onProgress(progress: number): void;
}

export interface OutboxSender {
  /** Idempotent: resolves when the item's document exists. Throws AppError. */
  send(item: OutboxItem, options: SendOptions): Promise<void>;
  /** Deletes the local files of an item that has left the queue. */
  deleteFiles(item: OutboxItem): Promise<void>;
}

const TRANSIENT_ERROR_CODES: ErrorCode[] = ['offline', 'unavailable', 'timeout'];

/** true when the backend gave no answer, so the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}
