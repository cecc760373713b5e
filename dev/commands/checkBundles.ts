import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { DEV_PROJECT_ID } from '../addresses';
import { CACHE_DIRECTORY } from '../stack/paths';
import { runCommand } from '../stack/runCommand';
import { runTool } from '../stack/runTool';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

// Exports the production Hermes bundles, and fails when one is too large or contains dev code.

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'bundles');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_SIZE_BYTES = 8_000_000;
const DEV_STRINGS = [TEST_PASSWORD, DEV_PROJECT_ID, ...TEST_LOGINS.map(({ email }) => email)];
const DEV_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|functions)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function checkBundle(platform: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no Hermes bundle`);
  const bundle = await readFile(path.join(directory, fileName));
  const sourceMap = await readFile(path.join(directory, `${fileName}.map`), 'utf8');
  const { sources } = sourceMapSchema.parse(JSON.parse(sourceMap));
  if (!sources.includes('/createApp.tsx')) {
    throw new Error(`${platform} source map lacks /createApp.tsx: expected root-relative sources`);
  }

  const devContent = [
    ...sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    ...DEV_STRINGS.filter((text) => bundle.includes(text)),
  ];
  if (devContent.length > 0) {
    throw new Error(`${platform} bundle contains dev content: ${devContent.join(', ')}`);
  }
  if (bundle.length >= MAX_BUNDLE_SIZE_BYTES) {
    throw new Error(
      `${platform} bundle is ${bundle.length} bytes: expected under ${MAX_BUNDLE_SIZE_BYTES}`,
    );
  }
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, no dev content`);
}

runCommand(async (scope) => {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runTool(scope, 'expo', [
    'export',
    ...platformOptions,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  for (const platform of PLATFORMS) await checkBundle(platform);
});
