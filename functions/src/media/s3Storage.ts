import { Readable } from 'node:stream';
import { once } from 'es-toolkit';
import type { ObjectStorage, StoredObject } from './objectStorage';

export interface S3StorageOptions {
  /** Phones fetch read URLs from this address, so it must be public. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 30_000;

/** Works with any S3-compatible server. The SDK loads on first use, to keep cold starts short. */
export function createS3Storage(options: S3StorageOptions): ObjectStorage {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey } = options;
  const loadClient = once(async () => {
    const sdk = await import('@aws-sdk/client-s3');
    const client = new sdk.S3Client({
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      // Many compatible servers support neither bucket subdomains nor checksum trailers.
      forcePathStyle: true,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
      },
    });
    return { sdk, client };
  });

  return {
    async write(key, body, contentType) {
      const { sdk, client } = await loadClient();
      const params = { Bucket: bucket, Key: key, Body: body, ContentType: contentType };
      if (body instanceof Readable) {
        // PutObject needs the length in advance, which a stream does not have.
        const { Upload } = await import('@aws-sdk/lib-storage');
        await new Upload({ client, params }).done();
      } else {
        await client.send(new sdk.PutObjectCommand(params));
      }
    },

    async read(key) {
      const { sdk, client } = await loadClient();
      const { Body } = await client.send(new sdk.GetObjectCommand({ Bucket: bucket, Key: key }));
      if (!(Body instanceof Readable)) throw new Error(`the body of object ${key} is not a stream`);
      return Body;
    },

    async list(prefix) {
      const { sdk, client } = await loadClient();
      const pages = sdk.paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: prefix });
      const objects: StoredObject[] = [];
      for await (const page of pages) {
        for (const { Key, Size = 0 } of page.Contents ?? []) {
          if (Key) objects.push({ key: Key, sizeBytes: Size });
        }
      }
      return objects;
    },

    async delete(key) {
      const { sdk, client } = await loadClient();
      await client.send(new sdk.DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },

    async createReadUrl(key, lifetimeSec) {
      const { sdk, client } = await loadClient();
      const { getSignedUrl } = await import('@aws-sdk/s3-request-presigner');
      const command = new sdk.GetObjectCommand({ Bucket: bucket, Key: key });
      return getSignedUrl(client, command, { expiresIn: lifetimeSec });
    },
  };
}
