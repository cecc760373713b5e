import { AppError } from '@clubform/domain/errors';
import { MAX_READ_URL_BATCH_SIZE } from '@clubform/domain/operations/mediaOperations';
import { delay } from 'es-toolkit';

/** Long enough to collect the images of one render pass. */
const BATCH_WINDOW_MS = 10;

type UrlsByKey = Record<string, string>;

interface Batch {
  keys: Set<string>;
  urls: Promise<UrlsByKey>;
}

/** Returns a getReadUrl that joins calls made together, so that a grid costs one request. */
export function createReadUrlBatcher(
  fetchUrls: (keys: string[]) => Promise<UrlsByKey>,
): (key: string) => Promise<string> {
  let openBatch: Batch | null = null;

  function createBatch(): Batch {
    const keys = new Set<string>();
    const urls = delay(BATCH_WINDOW_MS).then(() => {
      if (openBatch?.keys === keys) openBatch = null;
      return fetchUrls([...keys]);
    });
    return { keys, urls };
  }

  return async (key) => {
    if (!openBatch || openBatch.keys.size >= MAX_READ_URL_BATCH_SIZE) openBatch = createBatch();
    openBatch.keys.add(key);
    const url = (await openBatch.urls)[key];
    if (!url) throw new AppError('not_found', `media key ${key} is missing or not readable`);
    return url;
  };
}
