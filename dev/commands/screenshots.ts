import { resolveArgumentPath } from '../stack/paths';
import { PrerequisiteError } from '../stack/prerequisites';
import { startPreview } from '../stack/previewServer';
import { runCommand } from '../stack/runCommand';
import { runTool } from '../stack/runTool';
import { startTemporaryStack } from '../stack/startStack';

runCommand(async (scope) => {
  const [outputDirectory, ...filters] = process.argv.slice(2);
  if (!outputDirectory) {
    throw new PrerequisiteError('Usage: npm run screenshots -- <output directory> [test filter]');
  }
  process.env.SCREENSHOT_DIRECTORY = resolveArgumentPath(outputDirectory);
  await Promise.all([startTemporaryStack(scope), startPreview(scope)]);
  await runTool(scope, 'playwright', ['test', ...filters]);
});
