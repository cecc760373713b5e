import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const CACHE_DIRECTORY = path.join(DEV_DIRECTORY, '.cache');

/** What `npm run dev` keeps between runs. */
export const DEV_DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');

/** Tests and benchmarks set CLUBFORM_DATA_DIRECTORY to a temporary directory. */
export function getDataDirectory(): string {
  return process.env.CLUBFORM_DATA_DIRECTORY ?? DEV_DATA_DIRECTORY;
}

/** Holds one JSON file per email that the local inbox received. */
export const MAIL_DIRECTORY = path.join(DEV_DATA_DIRECTORY, 'mail');

/** npm runs scripts in the repository root, and names the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
