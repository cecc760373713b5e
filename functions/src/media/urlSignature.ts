import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';

const signedQuerySchema = z.object({
  key: z.string(),
  expires: z.coerce.number(),
  signature: z.string().regex(/^[0-9a-f]{64}$/),
});

/** purpose is signed too, so that a read URL is not valid as an upload URL. */
export interface UrlSigner {
  secret: string;
  purpose: 'upload' | 'read';
}

function computeSignature(signer: UrlSigner, key: string, expiresAtMs: number): Buffer {
  return createHmac('sha256', signer.secret)
    .update(JSON.stringify([signer.purpose, key, expiresAtMs]))
    .digest();
}

export function createSignedUrl(
  signer: UrlSigner,
  baseUrl: string,
  key: string,
  lifetimeSec: number,
): string {
  const expiresAtMs = Date.now() + lifetimeSec * 1000;
  const url = new URL(baseUrl);
  url.searchParams.set('key', key);
  url.searchParams.set('expires', String(expiresAtMs));
  url.searchParams.set('signature', computeSignature(signer, key, expiresAtMs).toString('hex'));
  return url.toString();
}

/** Returns the key that query grants, or null when its signature is invalid or has expired. */
export function verifySignedQuery(signer: UrlSigner, query: unknown): string | null {
  const result = signedQuerySchema.safeParse(query);
  if (!result.success) return null;
  const { key, expires, signature } = result.data;
  const expectedSignature = computeSignature(signer, key, expires);
  const isAuthentic = timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature);
  return isAuthentic && expires > Date.now() ? key : null;
}
