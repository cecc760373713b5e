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

/** Sends one HTTP PUT. Resolves for any status, and rejects with unavailable or cancelled. */
export type PutBytes = (request: PutRequest) => Promise<PutResponse>;

// Cloud Functions provides no rawBody without a Content-Type.
export const PUT_HEADERS = { 'Content-Type': 'application/octet-stream' };
