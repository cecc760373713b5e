import { availableParallelism } from 'node:os';
import { once } from 'es-toolkit';
import { ensurePoseModels } from '../../functions/scripts/ensurePoseModels';
import { PrerequisiteError, requireStackPrograms } from '../stack/prerequisites';
import { startPreview } from '../stack/previewServer';
import { runCommand, type CommandScope } from '../stack/runCommand';
import { runTool } from '../stack/runTool';
import { startTemporaryStack } from '../stack/startStack';

// Usage: npm test [-- <suite> [arguments for the suite's runner]]

const ensureStack = once(startTemporaryStack);
const WORKER_OPTION = `--maxWorkers=${availableParallelism()}`;

const SUITES: Record<string, (scope: CommandScope, filters: string[]) => Promise<void>> = {
  unit: (scope, filters) =>
    runTool(scope, 'vitest', ['run', '--project=unit', WORKER_OPTION, ...filters]),
  component: (scope, filters) => runTool(scope, 'jest', [WORKER_OPTION, ...filters]),
  async emulator(scope, filters) {
    await ensureStack(scope);
    await runTool(scope, 'vitest', ['run', '--project=emulator', WORKER_OPTION, ...filters]);
  },
  async browser(scope, filters) {
    await Promise.all([ensureStack(scope), startPreview(scope)]);
    await runTool(scope, 'playwright', ['test', ...filters]);
  },
  async deployment(scope, filters) {
    await ensureStack(scope);
    await runTool(scope, 'vitest', ['run', '--config=tests/s3/vitest.config.mts', ...filters]);
  },
};

// "deployment" needs SeaweedFS and the npm registry, so it runs only when named.
const DEFAULT_SUITE_NAMES = ['unit', 'component', 'emulator', 'browser'];

runCommand(async (scope) => {
  const [requestedName, ...filters] = process.argv.slice(2);
  requireStackPrograms();
  await ensurePoseModels();
  for (const name of requestedName ? [requestedName] : DEFAULT_SUITE_NAMES) {
    const runSuite = SUITES[name];
    if (!runSuite) {
      throw new PrerequisiteError(
        `Unknown suite ${name}: expected ${Object.keys(SUITES).join(', ')}.`,
      );
    }
    console.log(`\nRunning the ${name} tests`);
    await runSuite(scope, filters);
  }
});
