import type { BackendSettings } from '../core/backendContext';
import { createSignedUrl, verifySignedQuery, type UrlSigner } from './urlSignature';

const UPLOAD_URL_LIFETIME_SEC = 60 * 60;

function getSigner(settings: BackendSettings): UrlSigner {
  return { secret: settings.signingSecret, purpose: 'upload' };
}

export function createUploadUrl(settings: BackendSettings, key: string): string {
  return createSignedUrl(getSigner(settings), settings.uploadUrl, key, UPLOAD_URL_LIFETIME_SEC);
}

/** Returns the media key that query may upload to, or null. */
export function verifyUploadQuery(settings: BackendSettings, query: unknown): string | null {
  return verifySignedQuery(getSigner(settings), query);
}
