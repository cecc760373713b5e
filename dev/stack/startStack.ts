import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { noop } from 'es-toolkit';
import type { Email } from '../../functions/src/mail/mailer';
import { DEV_PORTS, LOOPBACK_HOST } from '../addresses';
import { DEV_SIGNING_SECRET, type DevSettings } from '../backend/devDependencies';
import { startMailInbox } from '../backend/mailInbox';
import { startMediaServer } from '../backend/mediaServer';
import { startPushInbox } from '../backend/pushInbox';
import { buildDevBackend } from './backendBundle';
import { startEmulators } from './emulators';
import { createDevSettings } from './localBackend';
import { MAIL_DIRECTORY } from './paths';
import { requireFreePort, requireStackPrograms } from './prerequisites';
import type { CommandScope } from './runCommand';

interface StackOptions {
  /** Where the emulators keep their data between runs; null discards it. */
  exportDirectory: string | null;
  publicHost?: string;
  onEmail?(email: Email): void;
  onEmulatorLogLine?(line: string): void;
}

/** Starts the emulators with the dev backend, the media server, and the push and mail inboxes. */
export async function startStack(scope: CommandScope, options: StackOptions): Promise<DevSettings> {
  requireStackPrograms();
  await Promise.all(Object.values(DEV_PORTS).map(requireFreePort));
  const settings = await createDevSettings(options.publicHost);
  await rm(MAIL_DIRECTORY, { recursive: true, force: true });
  await mkdir(MAIL_DIRECTORY, { recursive: true });

  const host = LOOPBACK_HOST;
  const servers = await Promise.all([
    startMediaServer({
      host,
      port: DEV_PORTS.media,
      directory: settings.MEDIA_DIRECTORY,
      signingSecret: DEV_SIGNING_SECRET,
    }),
    startPushInbox({ host, port: DEV_PORTS.push }),
    startMailInbox({
      host,
      port: DEV_PORTS.smtp,
      async onEmail(email) {
        const fileName = `${Date.now()}-${randomUUID()}.json`;
        await writeFile(path.join(MAIL_DIRECTORY, fileName), JSON.stringify(email));
        options.onEmail?.(email);
      },
    }),
  ]);
  servers.forEach((server) => scope.defer(() => server.close()));

  await buildDevBackend(settings);
  await startEmulators(scope, options.exportDirectory, options.onEmulatorLogLine ?? noop);
  return settings;
}

/** Starts an empty stack whose data is deleted when the command ends. */
export async function startTemporaryStack(scope: CommandScope): Promise<void> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'clubform-'));
  scope.defer(() => rm(dataDirectory, { recursive: true, force: true }));
  process.env.CLUBFORM_DATA_DIRECTORY = dataDirectory;
  await startStack(scope, { exportDirectory: null });
}
