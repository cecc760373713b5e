import { pushDataSchema } from '@clubform/domain/documents/notification';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { PushDevice } from '../../services/notifications/pushDevice';
import {
  PUSH_PERMISSION_KEY,
  PUSH_TAP_EVENT,
  PUSH_TAP_KEY,
  PUSH_TOKEN_KEY,
} from './browserPushKeys';

const permissionSchema = z.enum(['granted', 'requestable', 'denied']).catch('requestable');

/**
 * The preview's PushDevice. It grants permission when asked and has a random token.
 * Pushes end in the dev push inbox, so it displays none; tests simulate taps.
 */
export const browserPushDevice: PushDevice = {
  async getPermission() {
    return permissionSchema.parse(localStorage.getItem(PUSH_PERMISSION_KEY));
  },

  async requestPermission() {
    localStorage.setItem(PUSH_PERMISSION_KEY, 'granted');
    return 'granted';
  },

  async openSettings() {
    localStorage.removeItem(PUSH_PERMISSION_KEY);
  },

  subscribeToToken(listener) {
    const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? randomUUID();
    localStorage.setItem(PUSH_TOKEN_KEY, token);
    listener({ token, platform: 'android' });
    return () => undefined;
  },

  subscribeToTaps(listener) {
    function reportTap(): void {
      const json = sessionStorage.getItem(PUSH_TAP_KEY);
      if (json === null) return;
      sessionStorage.removeItem(PUSH_TAP_KEY);
      listener(pushDataSchema.parse(JSON.parse(json)));
    }
    window.addEventListener(PUSH_TAP_EVENT, reportTap);
    reportTap();
    return () => window.removeEventListener(PUSH_TAP_EVENT, reportTap);
  },

  setForegroundFilter: () => undefined,

  async unregister() {
    localStorage.removeItem(PUSH_TOKEN_KEY);
  },
};
