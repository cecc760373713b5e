import {
  devicePlatformSchema,
  pushDataSchema,
  type NotificationCategory,
  type PushData,
} from '@clubform/domain/documents/notification';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import type { PushDevice, PushPermission } from './pushDevice';

const CHANNEL_NAMES: Record<NotificationCategory, string> = {
  analysis: 'Analysis results',
  comments: 'Comments',
  messages: 'Messages',
};

const nativeTokenSchema = z
  .object({ data: z.string(), type: devicePlatformSchema })
  .transform(({ data, type }) => ({ token: data, platform: type }));

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

// Android 13 reports status "denied" before the first prompt, so canAskAgain decides.
function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'denied';
}

function parsePushData(notification: Notifications.Notification): PushData | null {
  return pushDataSchema.safeParse(notification.request.content.data).data ?? null;
}

export const nativePushDevice: PushDevice = {
  async getPermission() {
    // Expo Go has no APNs or FCM credentials for this app, and its token calls throw on Android.
    if (isRunningInExpoGo()) return 'unsupported';
    await createAndroidChannels();
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannels();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  subscribeToToken(listener) {
    let isSubscribed = true;
    function reportToken(nativeToken: Notifications.DevicePushToken): void {
      if (isSubscribed) listener(nativeTokenSchema.parse(nativeToken));
    }
    const subscription = Notifications.addPushTokenListener(reportToken);
    Notifications.getDevicePushTokenAsync()
      .then(reportToken)
      .catch((error: unknown) => console.warn('the system returned no push token', error));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      // The module stores the last response, and would report it again to the next subscriber.
      Notifications.clearLastNotificationResponse();
      const data = parsePushData(response.notification);
      if (data) listener(data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },

  setForegroundFilter(shouldDisplay) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const data = parsePushData(notification);
        const isDisplayed = data !== null && shouldDisplay(data);
        return {
          shouldShowBanner: isDisplayed,
          shouldShowList: isDisplayed,
          // Android shows no banner for a silent notification.
          shouldPlaySound: isDisplayed,
          shouldSetBadge: false,
        };
      },
    });
  },

  async unregister() {
    if (isRunningInExpoGo()) return;
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
