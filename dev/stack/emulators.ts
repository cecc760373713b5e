import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { DEV_PROJECT_ID } from '../addresses';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { PrerequisiteError } from './prerequisites';
import type { CommandScope } from './runCommand';

export const EMULATOR_LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');

/**
 * Gives the CLI settings of its own: no login and no usage reports, and a fresh message of the
 * day, which it would otherwise download at every start.
 */
async function writeCliSettings(): Promise<string> {
  const settingsDirectory = path.join(CACHE_DIRECTORY, 'firebase-cli');
  const settingsPath = path.join(settingsDirectory, 'configstore/firebase-tools.json');
  await mkdir(path.dirname(settingsPath), { recursive: true });
  await writeFile(settingsPath, JSON.stringify({ motd: { fetched: Date.now() } }));
  return settingsDirectory;
}

function getPersistenceArguments(exportDirectory: string | null): string[] {
  if (exportDirectory === null) return [];
  const importArguments = existsSync(exportDirectory) ? ['--import', exportDirectory] : [];
  return [...importArguments, '--export-on-exit', exportDirectory];
}

/** Starts Auth, Firestore and Functions. Their data is kept in exportDirectory, if given. */
export async function startEmulators(
  scope: CommandScope,
  exportDirectory: string | null,
  onLogLine: (line: string) => void,
): Promise<void> {
  const emulators = execa(
    'firebase',
    [
      'emulators:start',
      ...['--config', 'firebase.dev.json', '--project', DEV_PROJECT_ID],
      ...['--only', 'auth,firestore,functions'],
      ...getPersistenceArguments(exportDirectory),
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { XDG_CONFIG_HOME: await writeCliSettings(), FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      // A second SIGINT makes the CLI skip its export, so Ctrl-C must not reach it directly.
      detached: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    },
  );
  scope.defer(async () => {
    emulators.kill('SIGINT');
    await emulators;
  });
  emulators.all.pipe(createWriteStream(EMULATOR_LOG_PATH));

  await new Promise<void>((resolve, reject) => {
    const failure = new PrerequisiteError(`The emulators did not start: see ${EMULATOR_LOG_PATH}.`);
    createInterface({ input: emulators.all })
      .on('close', () => reject(failure))
      .on('line', (line) => {
        onLogLine(line);
        if (line.includes('Failed to load function definition')) reject(failure);
        if (line.includes('All emulators ready')) resolve();
      });
  });
}
