import { subscribe } from 'node:diagnostics_channel';
import { writeSync } from 'node:fs';
import { initializeApp } from 'firebase-admin/app';
import { createDevDependencies } from '../../dev/backend/devDependencies';
import { runAnalysisJob } from '../../functions/src/videos/runAnalysisJob';

// A process that runs one analysis job, and sends itself SIGKILL at killStage.
// Its one argument is the fields below, as JSON.

const { projectId, settings, job, killStage } = JSON.parse(process.argv[2]);
initializeApp({ projectId });
const context = createDevDependencies(settings);

const KILL_HOOKS = {
  /** At ffmpeg's first decoded frame. Prints ffmpeg's process id. */
  decoding() {
    subscribe('child_process', ({ process: child }) => {
      child.once('spawn', () => {
        if (child.spawnfile !== 'ffmpeg') return;
        child.stdout.once('readable', () => {
          writeSync(process.stdout.fd, String(child.pid));
          process.kill(process.pid, 'SIGKILL');
        });
      });
    });
  },
  /** When the rendition is in storage and no document refers to it yet. */
  storing() {
    const { write } = context.storage;
    context.storage.write = async (key, body, contentType) => {
      await write(key, body, contentType);
      if (contentType === 'video/mp4') process.kill(process.pid, 'SIGKILL');
    };
  },
};

KILL_HOOKS[killStage]();
void runAnalysisJob(context, job);
