import { act, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { usePushRouting } from '@/hooks/notifications/usePushRouting';
import { useUser } from '@/hooks/session/useSession';
import {
  getNotificationsQuery,
  getUnreadNotificationsQuery,
} from '@/services/notifications/notificationQueries';
import { markNotificationRead } from '@/services/notifications/notificationWrites';
import { usePushStore } from '@/stores/pushStore';
import { useSessionStore } from '@/stores/sessionStore';
import { renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { NotificationBell } from './NotificationBell';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { PushPrompt } from './PushPrompt';

jest.mock('@/services/notifications/notificationWrites', () => ({
  markNotificationRead: jest.fn(async () => {}),
}));

const notification = {
  id: 'notification-1',
  user_id: 'player',
  team_id: TEAM_ID,
  actor_id: 'coach',
  kind: 'coach_comment',
  title: 'Dana Kim commented',
  body: 'Chest up.',
  target_type: 'video',
  target_id: 'video-1',
  is_read: false,
  created_at: 0,
};

async function renderWithPermission(element, permission) {
  usePushStore.setState({ permission, dismissedCategories: [] });
  const pushDevice = {
    requestPermission: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
  };
  await renderScreen(element, { services: { pushDevice } });
  return pushDevice;
}

it.each([
  [0, 'Notifications'],
  [3, 'Notifications, 3 unread'],
  [10, 'Notifications, 10 or more unread'],
])('labels the bell for %i unread notifications', async (count, expectedLabel) => {
  const unread = range(count).map(() => notification);

  await renderScreen(<NotificationBell />, {
    queries: [[getUnreadNotificationsQuery(TEAM_ID, 'player'), unread]],
  });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

describe('the notification list', () => {
  const queries = [[getNotificationsQuery(TEAM_ID, 'player'), [notification]]];

  it('opens the target and marks the notification as read', async () => {
    await renderScreen(<NotificationsScreen />, { queries });

    await userEvent.press(screen.getByText('Dana Kim commented'));

    expect(router.push).toHaveBeenCalledWith('/videos/video-1');
    expect(markNotificationRead).toHaveBeenCalledWith(expect.anything(), notification.id);
  });

  it('hides notifications from a blocked member', async () => {
    await renderScreen(<NotificationsScreen />, { queries, user: { blocked_user_ids: ['coach'] } });

    expect(screen.getByText('Nothing new yet')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is requested only after the user accepts the offer', async () => {
    const pushDevice = await renderWithPermission(
      <PushPrompt category="messages" />,
      'requestable',
    );
    expect(pushDevice.requestPermission).not.toHaveBeenCalled();

    await userEvent.press(screen.getByRole('button', { name: 'Notify me' }));

    expect(usePushStore.getState().permission).toBe('granted');
  });

  it('is not offered again after "Not now"', async () => {
    await renderWithPermission(<PushPrompt category="messages" />, 'requestable');

    await userEvent.press(screen.getByRole('button', { name: 'Not now' }));

    expect(screen.queryByText('Notify me')).not.toBeOnTheScreen();
  });

  it('leads to the system settings once denied', async () => {
    const pushDevice = await renderWithPermission(<NotificationSettingsScreen />, 'denied');

    await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(pushDevice.openSettings).toHaveBeenCalled();
  });
});

describe('a tapped push', () => {
  function PushRouter() {
    usePushRouting(useUser());
    return null;
  }

  async function tapPush(fields) {
    useSessionStore.setState({ selectedTeamId: TEAM_ID, pendingPath: null });
    const pushDevice = { subscribeToTaps: jest.fn(), setForegroundFilter: jest.fn() };
    await renderScreen(<PushRouter />, {
      services: { pushDevice },
      user: { team_ids: [TEAM_ID, 'team-2'] },
    });
    await act(async () =>
      pushDevice.subscribeToTaps.mock.calls[0][0]({ ...notification, ...fields }),
    );
    return useSessionStore.getState();
  }

  it("switches to the target's team", async () => {
    expect(await tapPush({ team_id: 'team-2' })).toMatchObject({
      selectedTeamId: 'team-2',
      pendingPath: '/videos/video-1',
    });
  });

  it.each([
    ['another account', { user_id: 'teammate' }],
    ['a team that the user has left', { team_id: 'team-3' }],
  ])('opens nothing when it is for %s', async (_name, fields) => {
    expect(await tapPush(fields)).toMatchObject({ selectedTeamId: TEAM_ID, pendingPath: null });
  });
});
