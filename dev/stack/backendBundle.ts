import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleBackend } from '../../functions/scripts/bundleBackend';
import type { DevSettings } from '../backend/devDependencies';
import { DEV_DIRECTORY } from './paths';

/** The functions source that firebase.dev.json names. */
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'backend/dist');

const PACKAGE_MANIFEST = {
  main: 'index.js',
  engines: { node: '22' },
  // The emulator checks for these; they resolve from the repository's node_modules.
  dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
};

/** A running emulator reloads its functions when this rewrites them. */
export async function buildDevBackend(settings: DevSettings): Promise<void> {
  await bundleBackend(path.join(DEV_DIRECTORY, 'backend/index.ts'), OUTPUT_DIRECTORY);
  const variables = Object.entries(settings).map(([name, value]) => `${name}='${value}'\n`);
  await writeFile(path.join(OUTPUT_DIRECTORY, '.env'), variables.join(''));
  await writeFile(path.join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(PACKAGE_MANIFEST));
}
