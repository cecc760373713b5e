import type { Readable } from 'node:stream';

export interface StoredObject {
  key: string;
  sizeBytes: number;
}

/** Where media bytes live. Keys may contain "/". */
export interface ObjectStorage {
  write(key: string, body: Buffer | Readable, contentType: string): Promise<void>;
  read(key: string): Promise<Readable>;
  list(prefix: string): Promise<StoredObject[]>;
  /** Succeeds when key does not exist. */
  delete(key: string): Promise<void>;
  createReadUrl(key: string, lifetimeSec: number): Promise<string>;
}
