import { vi } from 'vitest';
import { runCleanup } from '../../functions/src/cleanup/runCleanup';

/** Runs the test backend's cleanup job with the clock set to time. */
export async function runCleanupAt({ context }, time) {
  vi.setSystemTime(time);
  try {
    await runCleanup(context);
  } finally {
    vi.useRealTimers();
  }
}
