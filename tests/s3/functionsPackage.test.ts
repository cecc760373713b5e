import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { formatCalendarDate } from '@clubform/domain/dates';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { renderClip } from '../../dev/athlete/renderClip';
import { uploadVideoFile } from '../../dev/seed/uploadVideoFile';
import { createS3Storage } from '../../functions/src/media/s3Storage';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';
import { startS3Server } from './s3Server';

const s3 = await startS3Server();
const packageDirectory = await mkdtemp(path.join(tmpdir(), 'clubform-functions-'));

// No test sends mail or has a device to push to, so nothing connects to those two addresses.
const SETTINGS = {
  UPLOAD_URL: 'https://functions.school.example/uploadPart',
  SAFEGUARDING_EMAIL: 'safeguarding@school.example',
  MAIL_FROM: 'no-reply@school.example',
  S3_ENDPOINT: s3.endpoint,
  S3_REGION: s3.region,
  S3_BUCKET: s3.bucket,
  IOS_BUNDLE_ID: 'org.example.clubform',
  BACKEND_SECRETS: JSON.stringify({
    SIGNING_SECRET: 'test-signing-secret-of-32-characters',
    S3_ACCESS_KEY_ID: s3.accessKeyId,
    S3_SECRET_ACCESS_KEY: s3.secretAccessKey,
    SMTP_URL: 'smtps://mail.school.example',
    PUSH_RELAY_URL: 'https://push.school.example',
  }),
};

/** Runs the installed package's analyzeVideo function in a process of its own. */
function runAnalysisTask(projectId, payload, settings = SETTINGS) {
  const script = `require('.').analyzeVideo.run({ data: JSON.parse(process.argv[1]) })`;
  return execa('node', ['--eval', script, JSON.stringify(payload)], {
    cwd: packageDirectory,
    env: { ...settings, GCLOUD_PROJECT: projectId, NODE_PATH: '' },
  });
}

beforeAll(async () => {
  await execa('npm', ['run', 'build:functions', '--', '--output-directory', packageDirectory]);
  await execa('npm', ['ci', '--prefix', packageDirectory], { cwd: packageDirectory });
});
afterAll(() => rm(packageDirectory, { recursive: true }));

describe('the functions package, installed outside the repository', () => {
  it('analyzes a clip from S3 storage', async () => {
    const { context, db, tasks } = createTestBackend({ storage: createS3Storage(s3) });
    const team = await createTeamFixture(db);
    const videoId = await uploadVideoFile(context, {
      userId: team.player,
      teamId: team.teamId,
      filePath: await renderClip({ movement: 'squat' }),
      movementLabel: 'Squat',
      practicedOn: formatCalendarDate(new Date()),
    });

    await runAnalysisTask(db.projectId, tasks[0].payload);

    const video = (await db.doc(`videos/${videoId}`).get()).data();
    expect(video).toMatchObject({ status: 'analyzed', score: expect.any(Number) });
  });

  it('names a missing setting', async () => {
    const task = runAnalysisTask('demo-unused', {}, { ...SETTINGS, S3_BUCKET: '' });

    await expect(task).rejects.toThrow('S3_BUCKET is missing');
  });
});
