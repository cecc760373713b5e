import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hasErrorCode } from '@clubform/domain/hasErrorCode';
import { addHours, addMinutes } from 'date-fns';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { renderClip } from '../../dev/athlete/renderClip';
import { CACHE_DIRECTORY } from '../../dev/stack/paths';
import { bundleBackend } from '../../functions/scripts/bundleBackend';
import { ensurePoseModels } from '../../functions/scripts/ensurePoseModels';
import { getPartObjectKey } from '../../functions/src/media/objectKeys';
import { runAnalysisJob } from '../../functions/src/videos/runAnalysisJob';
import { runCleanupAt } from '../support/runCleanupAt';
import { createUploadFixture } from '../support/uploadFixture';

const WORKER_DIRECTORY = path.join(CACHE_DIRECTORY, 'analysis-worker');
await bundleBackend(path.resolve('tests/support/analysisWorker.ts'), WORKER_DIRECTORY);
const clip = await readFile(await renderClip({ durationSec: 3, shortSidePx: 360, fps: 15 }));
const modelDirectory = await ensurePoseModels();

/** Uploads the clip and runs its job in a child process, which dies at killStage. */
async function runKilledWorker(killStage) {
  const fixture = await createUploadFixture();
  const videoId = await fixture.uploadVideo(clip);
  const settings = {
    PUBLIC_HOST: LOOPBACK_HOST,
    MEDIA_DIRECTORY: fixture.storageDirectory,
    POSE_MODEL_DIRECTORY: modelDirectory,
  };
  // A killed worker cannot remove its temporary files. In production they end with its instance.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'clubform-worker-'));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }));

  const { projectId } = fixture.db;
  const job = fixture.tasks[0].payload;
  const input = JSON.stringify({ projectId, settings, job, killStage });
  const worker = await execa(process.execPath, [WORKER_DIRECTORY, input], {
    env: { TMPDIR: temporaryDirectory },
    reject: false,
  });
  expect(worker.signal, worker.stderr).toBe('SIGKILL');
  return { ...fixture, videoId, worker, getVideo: () => fixture.getData(`videos/${videoId}`) };
}

function isProcessRunning(processId) {
  try {
    process.kill(processId, 0);
    // In a container without an init process, an orphan that has exited stays a zombie.
    return !existsSync('/proc') || !/\) Z /.test(readFileSync(`/proc/${processId}/stat`, 'utf8'));
  } catch (error) {
    if (hasErrorCode(error, 'ESRCH') || hasErrorCode(error, 'ENOENT')) return false;
    throw error;
  }
}

it('leaves no ffmpeg process when the worker is killed while decoding', async () => {
  const { worker } = await runKilledWorker('decoding');

  expect(worker.stdout).toMatch(/^\d+$/);
  await expect.poll(() => isProcessRunning(Number(worker.stdout)), { timeout: 30_000 }).toBe(false);
});

it('fails the video of a killed worker, and scores it on retry', async () => {
  const fixture = await runKilledWorker('decoding');
  const { context, callAs, videoId, tasks, getVideo } = fixture;
  const statuses = [(await getVideo()).status];

  await runCleanupAt(fixture, addMinutes(new Date(), 6));
  statuses.push((await getVideo()).status);
  await callAs('player', 'retryAnalysis', { videoId });
  await runAnalysisJob(context, tasks.at(-1).payload);
  statuses.push((await getVideo()).status);

  expect(statuses).toEqual(['analyzing', 'failed', 'analyzed']);
});

it('keeps only the original after the worker is killed while storing the rendition', async () => {
  const fixture = await runKilledWorker('storing');
  expect((await fixture.listObjectKeys()).length).toBeGreaterThan(1);

  await runCleanupAt(fixture, addHours(new Date(), 25));

  expect(await fixture.listObjectKeys()).toEqual([getPartObjectKey(fixture.videoId, 0)]);
  expect(await fixture.listData('media')).toMatchObject([{ kind: 'video' }]);
});
