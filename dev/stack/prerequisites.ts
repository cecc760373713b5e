import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../addresses';

/** A problem with the machine, which a command reports in one line. */
export class PrerequisiteError extends Error {}

const PROGRAMS = {
  java: 'Java 21, or 17, for the Firestore emulator',
  firebase: 'the Firebase CLI (npm install -g firebase-tools@14)',
  ffmpeg: 'ffmpeg 4.4 or later',
  ffprobe: 'ffmpeg 4.4 or later',
};

// The headless shell starts no browser interface, so each test's context costs less.
const CHROMIUM_PROGRAMS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function requireStackPrograms(): void {
  for (const [program, description] of Object.entries(PROGRAMS)) {
    if (which.sync(program, { nothrow: true })) continue;
    throw new PrerequisiteError(`${program} is not on PATH: install ${description}.`);
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_PROGRAMS.map((program) => which.sync(program, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new PrerequisiteError('chromium is not on PATH: install it, or set CHROMIUM_PATH.');
}

export async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new PrerequisiteError(`Port ${port} is in use: is npm run dev or npm test running?`, {
      cause: error,
    });
  }
  await once(server.close(), 'close');
}
