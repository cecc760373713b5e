import type { DevicePlatform, PushPayload } from './documents/notification';

/** The app registers devices and the backend sends, so each implements one half. */
export interface PushGateway {
  register(token: string, platform: DevicePlatform): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

export type PushRegistry = Pick<PushGateway, 'register'>;
export type PushSender = Pick<PushGateway, 'send'>;
