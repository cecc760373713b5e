import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativePushDevice } from './nativePushDevice';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => {
  let lastResponse = null;
  return {
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    setLaunchResponse: (response) => (lastResponse = response),
  };
});

const pushData = {
  id: 'notification-1',
  user_id: 'player',
  team_id: 'team-1',
  kind: 'direct_message',
  target_type: 'thread',
  target_id: 'thread-1',
};
const createNotification = (data) => ({ request: { content: { data } } });

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps %o to %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativePushDevice.getPermission()).toBe(expectedPermission);
});

it('creates one channel per category, on Android only', async () => {
  await nativePushDevice.requestPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['analysis', 'comments', 'messages'] : []);
});

it('reports the tap that launched the app once', () => {
  Notifications.setLaunchResponse({ notification: createNotification(pushData) });
  const listener = jest.fn();

  nativePushDevice.subscribeToTaps(listener)();
  nativePushDevice.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[pushData]]);
});

it('ignores a tap whose data is not a valid target', () => {
  Notifications.setLaunchResponse({
    notification: createNotification({ ...pushData, target_id: '../profile' }),
  });
  const listener = jest.fn();

  nativePushDevice.subscribeToTaps(listener)();

  expect(listener).not.toHaveBeenCalled();
});

it.each([true, false])(
  'sets shouldShowBanner to the foreground filter result %s',
  async (isShown) => {
    nativePushDevice.setForegroundFilter(() => isShown);

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

    expect(await handleNotification(createNotification(pushData))).toMatchObject({
      shouldShowBanner: isShown,
    });
  },
);
