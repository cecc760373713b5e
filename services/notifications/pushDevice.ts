import type { DevicePlatform, PushData } from '@clubform/domain/documents/notification';

/** requestable: the system prompt can be shown. denied: only the system settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'denied' | 'unsupported';

export interface PushToken {
  token: string;
  platform: DevicePlatform;
}

type Unsubscribe = () => void;

/** The operating system's side of push notifications. */
export interface PushDevice {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Reports the current token and each replacement. */
  subscribeToToken(listener: (token: PushToken) => void): Unsubscribe;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): Unsubscribe;
  /** Decides whether a push that arrives while the app is in the foreground is displayed. */
  setForegroundFilter(shouldDisplay: (data: PushData) => boolean): void;
  /** Removes displayed notifications and asks the system to invalidate the token. */
  unregister(): Promise<void>;
}
