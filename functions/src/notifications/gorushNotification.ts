import {
  NOTIFICATION_CATEGORY_BY_KIND,
  type Device,
  type PushData,
  type PushPayload,
} from '@clubform/domain/documents/notification';

const GORUSH_PLATFORM = { ios: 1, android: 2 } as const;

/** Builds one entry of the notifications array of gorush's POST /api/push. */
export function buildGorushNotification(
  device: Device,
  payload: PushPayload,
  iosBundleId: string,
): object {
  const { title, body, ...target } = payload;
  const pushData: PushData = { ...target, user_id: device.user_id };
  const common = {
    // gorush masks tokens in its logs, so a failure is attributable only with one per request.
    tokens: [device.push_token],
    platform: GORUSH_PLATFORM[device.platform],
    title,
    message: body,
    priority: 'high',
    sound: 'default',
    // expo-notifications exposes only the "body" key as content.data. For Android, gorush
    // serializes the value to JSON and expo-notifications parses it.
    data: { body: pushData },
  };

  if (device.platform === 'ios') {
    // On Android, topic would broadcast to an FCM topic, so only iOS sets it.
    return { ...common, topic: iosBundleId, push_type: 'alert', 'thread-id': payload.target_id };
  }
  const channelId = NOTIFICATION_CATEGORY_BY_KIND[payload.kind];
  return {
    ...common,
    android: { notification: { channel_id: channelId, tag: payload.target_id } },
  };
}
