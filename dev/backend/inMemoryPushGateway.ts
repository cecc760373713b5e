import type { DevicePlatform, PushPayload } from '@clubform/domain/documents/notification';
import type { PushGateway } from '@clubform/domain/pushGateway';

export interface RecordedPush {
  userId: string;
  payload: PushPayload;
}

export interface InMemoryPushGateway extends PushGateway {
  readonly platformByToken: ReadonlyMap<string, DevicePlatform>;
  /** Oldest first. */
  readonly pushes: readonly RecordedPush[];
}

/** A PushGateway that records what it is given and delivers nothing. */
export function createInMemoryPushGateway(): InMemoryPushGateway {
  const platformByToken = new Map<string, DevicePlatform>();
  const pushes: RecordedPush[] = [];
  return {
    platformByToken,
    pushes,
    async register(token: string, platform: DevicePlatform): Promise<void> {
      platformByToken.set(token, platform);
    },
    async send(userId: string, payload: PushPayload): Promise<void> {
      pushes.push({ userId, payload });
    },
  };
}
