import { watch } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { debounce } from 'es-toolkit';
import { execa } from 'execa';
import { LOOPBACK_HOST, PREVIEW_PORT, PREVIEW_URL } from '../addresses';
import { createDevDependencies, type DevSettings } from '../backend/devDependencies';
import { DEMO_INVITE_CODE } from '../seed/demoTeams';
import { seedDemo } from '../seed/seedDemo';
import { buildDevBackend } from '../stack/backendBundle';
import { EMULATOR_LOG_PATH } from '../stack/emulators';
import { findLanAddress, forwardAppPorts } from '../stack/lanForwarding';
import { DEV_DATA_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';
import { requireFreePort } from '../stack/prerequisites';
import { runCommand, type CommandScope } from '../stack/runCommand';
import { scheduleCleanup } from '../stack/scheduledCleanup';
import { startStack } from '../stack/startStack';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

const REBUILD_DELAY_MS = 300;

function watchBackendSource(scope: CommandScope, settings: DevSettings): void {
  const rebuild = debounce(() => buildDevBackend(settings).catch(console.error), REBUILD_DELAY_MS);
  for (const directory of ['functions/src', 'domain']) {
    watch(path.join(ROOT_DIRECTORY, directory), { recursive: true, signal: scope.signal }, rebuild);
  }
}

/** The Auth emulator logs password-reset and verification links instead of emailing them. */
function printAuthLink(logLine: string): void {
  if (logLine.includes('/emulator/action?')) console.log(logLine);
}

function printInstructions(lanAddress: string | null): void {
  console.log(`\nPreview      ${PREVIEW_URL}`);
  if (lanAddress) console.log(`Phone        exp://${lanAddress}:${PREVIEW_PORT}`);
  for (const { email, label } of TEST_LOGINS) console.log(`Test login   ${email}  ${label}`);
  console.log(`Password     ${TEST_PASSWORD}`);
  console.log(`Invite code  ${DEMO_INVITE_CODE}`);
  console.log(`Backend log  ${path.relative(ROOT_DIRECTORY, EMULATOR_LOG_PATH)}\n`);
}

async function runMetro(scope: CommandScope, lanAddress: string | null): Promise<void> {
  const hostOption = lanAddress ? '--lan' : '--localhost';
  const metro = execa('expo', ['start', hostOption, '--port', String(PREVIEW_PORT)], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_PUBLIC_DEV_HOST: lanAddress ?? LOOPBACK_HOST },
    preferLocal: true,
    cancelSignal: scope.signal,
    // With a terminal as input, Expo would consume Ctrl-C itself.
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  scope.defer(() => Promise.allSettled([metro]));
  await metro;
}

runCommand(async (scope) => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = values.lan ? findLanAddress() : null;
  await requireFreePort(PREVIEW_PORT);

  console.log('Starting the emulators');
  const settings = await startStack(scope, {
    exportDirectory: path.join(DEV_DATA_DIRECTORY, 'emulators'),
    publicHost: lanAddress ?? LOOPBACK_HOST,
    onEmail: ({ to, subject, text }) => console.log(`\nEmail to ${to}: ${subject}\n${text}`),
    onEmulatorLogLine: printAuthLink,
  });
  const backend = createDevDependencies(settings);
  await seedDemo(backend);
  scheduleCleanup(scope, backend);
  watchBackendSource(scope, settings);
  if (lanAddress) await forwardAppPorts(scope, lanAddress);

  printInstructions(lanAddress);
  await runMetro(scope, lanAddress);
});
