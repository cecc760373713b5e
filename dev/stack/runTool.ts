import { execa } from 'execa';
import { ROOT_DIRECTORY } from './paths';
import type { CommandScope } from './runCommand';

/** Runs a program from node_modules/.bin in the repository root, and throws when it fails. */
export async function runTool(
  scope: CommandScope,
  tool: string,
  toolArguments: string[],
): Promise<void> {
  await execa(tool, toolArguments, {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    cancelSignal: scope.signal,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
