import { AppError } from '@clubform/domain/errors';
import { useRef, useState } from 'react';
import { useMediaUrl } from '../media/useMediaUrl';

/** A player error this soon after a renewal is not caused by an expired URL. */
const MIN_RENEWAL_INTERVAL_MS = 30_000;

export type RenditionSource =
  | { status: 'loading' }
  | { status: 'error'; error: Error; retry(): void }
  | { status: 'ready'; url: string; issuedAtMs: number; onPlayerError(message: string): void };

const OFFLINE_ERROR = new AppError('offline', 'the read URL request is waiting for a connection');

/** The signed URL of a rendition, which is renewed once when the player fails on it. */
export function useRenditionSource(renditionKey: string): RenditionSource {
  const query = useMediaUrl(renditionKey);
  const renewedAtMs = useRef(-Infinity);
  const [failure, setFailure] = useState<{ issuedAtMs: number; error: Error } | null>(null);
  const issuedAtMs = query.dataUpdatedAt;

  function renewUrl(): void {
    renewedAtMs.current = Date.now();
    void query.refetch();
  }

  function onPlayerError(message: string): void {
    setFailure({ issuedAtMs, error: new AppError('unavailable', `playback failed: ${message}`) });
    if (Date.now() - renewedAtMs.current > MIN_RENEWAL_INTERVAL_MS) renewUrl();
  }

  const playerError = failure?.issuedAtMs === issuedAtMs ? failure.error : null;
  if (query.data && !playerError)
    return { status: 'ready', url: query.data, issuedAtMs, onPlayerError };
  if (query.isPaused) return { status: 'error', error: OFFLINE_ERROR, retry: renewUrl };
  const error = query.isFetching ? null : (query.error ?? playerError);
  return error ? { status: 'error', error, retry: renewUrl } : { status: 'loading' };
}
