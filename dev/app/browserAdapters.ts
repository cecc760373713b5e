import { asyncNoop } from 'es-toolkit';
import { browserLocalPersistence } from 'firebase/auth';
import type { PlatformAdapters } from '@/services/platform/platformAdapters';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSystem } from './browserFileSystem';
import { browserPushDevice } from './browserPushDevice';
import { browserPutBytes } from './browserPutBytes';

function subscribeToNetwork(onChange: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  const reportState = (): void => onChange(navigator.onLine);
  window.addEventListener('online', reportState, { signal: controller.signal });
  window.addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

export const browserAdapters: PlatformAdapters = {
  authPersistence: browserLocalPersistence,
  fileSystem: browserFileSystem,
  putBytes: browserPutBytes,
  // expo-image has no cache of its own in a browser.
  imageCache: { findUri: async () => null, clear: asyncNoop },
  pushDevice: browserPushDevice,
  pickerDurationUnitSec: 1,
  DatePicker: BrowserDatePicker,
  subscribeToNetwork,
};
