import { runCleanup } from '../../functions/src/cleanup/runCleanup';
import type { BackendDependencies, TaskQueue } from '../../functions/src/core/backendContext';
import { getFunctionUrl, LOOPBACK_HOST } from '../addresses';
import type { CommandScope } from './runCommand';

const CLEANUP_INTERVAL_MS = 60_000;

const taskQueue: TaskQueue = {
  async enqueue(name, payload) {
    // The response comes only when the task has finished.
    fetch(getFunctionUrl(LOOPBACK_HOST, name), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: payload }),
    }).catch(console.error);
  },
};

/** The emulator ignores schedules, so a job that Ctrl-C interrupted would stay "analyzing". */
export function scheduleCleanup(scope: CommandScope, backend: BackendDependencies): void {
  const timer = setInterval(
    () => runCleanup({ ...backend, taskQueue }).catch(console.error),
    CLEANUP_INTERVAL_MS,
  );
  scope.defer(() => clearInterval(timer));
}
