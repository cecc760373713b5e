import { ExecaError } from 'execa';
import { applyLocalEnvironment } from './environment';
import { PrerequisiteError } from './prerequisites';

export interface CommandScope {
  /** Aborted by Ctrl-C or SIGTERM. */
  signal: AbortSignal;
  /** Registers a cleanup. Cleanups run in reverse order however the command ends. */
  defer(cleanUp: () => unknown): void;
}

function describeFailure(error: unknown): unknown {
  if (error instanceof PrerequisiteError) return error.message;
  return error instanceof ExecaError ? error.shortMessage : error;
}

async function runWithCleanup(command: (scope: CommandScope) => Promise<void>): Promise<number> {
  const controller = new AbortController();
  const cleanups: (() => unknown)[] = [];
  const interruption = new Promise<void>((resolve) => {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, resolve);
  });
  try {
    const defer = (cleanUp: () => unknown): void => void cleanups.unshift(cleanUp);
    const completion = command({ signal: controller.signal, defer }).then(() => 0);
    return await Promise.race([completion, interruption.then(() => 130)]);
  } catch (error) {
    console.error(describeFailure(error));
    return 1;
  } finally {
    controller.abort();
    for (const cleanUp of cleanups) await Promise.resolve().then(cleanUp).catch(console.error);
  }
}

/** Runs a command that starts servers or child processes, stops them all, and exits. */
export function runCommand(command: (scope: CommandScope) => Promise<void>): void {
  applyLocalEnvironment();
  void runWithCleanup(command).then((exitCode) => process.exit(exitCode));
}
