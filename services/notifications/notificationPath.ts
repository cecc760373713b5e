import type { PushData } from '@clubform/domain/documents/notification';

const ROUTE_BY_TARGET_TYPE = { post: '/posts', video: '/videos', thread: '/messages' } as const;

export function getNotificationPath(target: Pick<PushData, 'target_type' | 'target_id'>): string {
  return `${ROUTE_BY_TARGET_TYPE[target.target_type]}/${target.target_id}`;
}
