import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { execa } from 'execa';
import { afterAll, vi } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { findFreePort } from '../support/freePort';

const CREDENTIALS = { accessKeyId: 'test-key-id', secretAccessKey: 'test-secret-key' };
const STARTUP_POLLING = { timeout: 90_000, interval: 500 };

async function writeIdentities(directory) {
  const credentials = [
    { accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey },
  ];
  const identity = { name: 'test', credentials, actions: ['Admin', 'Read', 'List', 'Write'] };
  const filePath = path.join(directory, 'identities.json');
  await writeFile(filePath, JSON.stringify({ identities: [identity] }));
  return filePath;
}

/** Runs SeaweedFS (`weed` on PATH) until the test file ends. Returns createS3Storage's options. */
export async function startS3Server() {
  await execa('weed', ['version']);
  const directory = await mkdtemp(path.join(tmpdir(), 'clubform-s3-'));
  const ports = {};
  for (const service of ['s3', 'master', 'volume', 'filer']) {
    ports[`${service}.port`] = await findFreePort();
    ports[`${service}.port.grpc`] = await findFreePort();
  }

  const server = execa(
    'weed',
    [
      ...['server', '-s3', `-dir=${directory}`, `-s3.config=${await writeIdentities(directory)}`],
      ...[`-ip=${LOOPBACK_HOST}`, `-ip.bind=${LOOPBACK_HOST}`, '-master.telemetry=false'],
      ...['-s3.port.iceberg=0', '-volume.max=30', '-master.volumeSizeLimitMB=1024'],
      ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`),
    ],
    { cwd: directory, stdio: 'ignore', reject: false },
  );
  afterAll(async () => {
    server.kill('SIGKILL');
    await server;
    await rm(directory, { recursive: true });
  });

  const endpoint = `http://${LOOPBACK_HOST}:${ports['s3.port']}`;
  const [region, bucket] = ['us-east-1', 'clubform'];
  const client = new S3Client({ endpoint, region, credentials: CREDENTIALS, forcePathStyle: true });
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: bucket })), STARTUP_POLLING);
  // The S3 port opens before a volume accepts writes.
  const probe = new PutObjectCommand({ Bucket: bucket, Key: 'probe', Body: 'x'.repeat(4096) });
  await vi.waitFor(() => client.send(probe), STARTUP_POLLING);
  return { endpoint, region, bucket, ...CREDENTIALS };
}
