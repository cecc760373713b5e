import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { startPushInbox } from '../../dev/backend/pushInbox';
import { deleteNotificationsForTarget } from '../../functions/src/notifications/deleteNotificationsForTarget';
import { createGorushSender } from '../../functions/src/notifications/gorushSender';
import { notifyUser } from '../../functions/src/notifications/notifyUser';
import { createTeamFixture } from '../support/teamFixture';
import { createTestBackend } from '../support/testBackend';

const IOS_BUNDLE_ID = 'org.example.clubform';

async function createNotificationFixture() {
  const backend = createTestBackend();
  const { context, db } = backend;
  const team = await createTeamFixture(db);
  return {
    ...backend,
    ...team,
    listData: async (path) =>
      (await db.collection(path).get()).docs.map((document) => document.data()),
    async addDevice(userId, token, platform = 'ios') {
      const deviceId = randomUUID();
      await db.doc(`devices/${deviceId}`).set({ user_id: userId, push_token: token, platform });
      return deviceId;
    },
    connectRelay: (relayUrl) =>
      void (context.pushSender = createGorushSender({ db, relayUrl, iosBundleId: IOS_BUNDLE_ID })),
    notify: (fields = {}) =>
      notifyUser(context, {
        eventId: 'comment-1',
        recipientId: team.player,
        actorId: team.coach,
        teamId: team.teamId,
        kind: 'coach_comment',
        title: 'Dana Kim commented',
        body: 'Chest up.',
        targetType: 'video',
        targetId: 'video-1',
        ...fields,
      }),
  };
}

/** A relay that records each request and answers with the error that errorByToken gives. */
async function startRelay(errorByToken = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const [notification] = (await json(request)).notifications;
    requests.push({ path: request.url, headers: request.headers, notification });
    const error = errorByToken[notification.tokens[0]];
    response.end(
      JSON.stringify({
        success: 'ok',
        counts: 1,
        logs: error ? [{ type: 'failed-push', error }] : [],
      }),
    );
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://${LOOPBACK_HOST}:${server.address().port}`, requests };
}

describe('notifyUser', () => {
  it('stores an unread notification and pushes it', async () => {
    const { notify, listData, pushes, player } = await createNotificationFixture();

    await notify();

    const notifications = await listData('notifications');
    expect(notifications).toMatchObject([{ user_id: player, body: 'Chest up.', is_read: false }]);
    expect(pushes).toMatchObject([{ userId: player, payload: { id: notifications[0].id } }]);
  });

  it('pushes once when an event is delivered concurrently', async () => {
    const { notify, pushes } = await createNotificationFixture();

    await Promise.all([notify(), notify(), notify()]);

    expect(pushes).toHaveLength(1);
  });

  it('notifies each recipient of one event', async () => {
    const { notify, pushes, player, teammate } = await createNotificationFixture();

    await notify();
    await notify({ recipientId: teammate });

    expect(pushes.map(({ userId }) => userId)).toEqual([player, teammate]);
  });

  it.each([
    ['the actor', 'coach'],
    ['a removed member', 'removed'],
    ['a member of another team', 'outsider'],
  ])('does not notify %s', async (_description, name) => {
    const fixture = await createNotificationFixture();

    await fixture.notify({ recipientId: fixture[name] });

    expect([...fixture.pushes, ...(await fixture.listData('notifications'))]).toEqual([]);
  });

  it('does not notify a user who blocked the actor', async () => {
    const { db, notify, listData, pushes, coach, player } = await createNotificationFixture();
    await db.doc(`users/${player}`).update({ blocked_user_ids: [coach] });

    await notify();

    expect([...pushes, ...(await listData('notifications'))]).toEqual([]);
  });

  it.each([
    ['analysis_ready', 'analysis'],
    ['coach_comment', 'comments'],
    ['post_comment', 'comments'],
    ['direct_message', 'messages'],
  ])('lists %s without a push when the %s setting is off', async (kind, setting) => {
    const { db, notify, listData, pushes, player } = await createNotificationFixture();
    await db.doc(`users/${player}`).update({ [`notification_settings.${setting}`]: false });

    await notify({ kind });

    expect(await listData('notifications')).toHaveLength(1);
    expect(pushes).toEqual([]);
  });

  it('truncates a long body between code points', async () => {
    const { notify, pushes } = await createNotificationFixture();

    await notify({ body: '🔥'.repeat(1000) });

    expect(pushes[0].payload.body).toBe(`${'🔥'.repeat(139)}…`);
  });

  it('stores the notification when the relay is down', async () => {
    const { notify, listData, addDevice, connectRelay, player } = await createNotificationFixture();
    const inbox = await startPushInbox({ host: LOOPBACK_HOST, port: 0 });
    await inbox.close();
    connectRelay(inbox.url);
    await addDevice(player, 'token');

    await notify();

    expect(await listData('notifications')).toHaveLength(1);
  });
});

it('deletes only the notifications of the given target', async () => {
  const { context, notify, listData } = await createNotificationFixture();
  await notify();
  await notify({ eventId: 'comment-2', targetId: 'video-2' });

  await deleteNotificationsForTarget(context, 'video', 'video-1');

  expect(await listData('notifications')).toMatchObject([{ target_id: 'video-2' }]);
});

describe('the gorush sender', () => {
  async function createRelayFixture(errorByToken = {}) {
    const fixture = await createNotificationFixture();
    const relay = await startRelay(errorByToken);
    fixture.connectRelay(relay.url);
    return {
      ...fixture,
      ...relay,
      listTokens: () => relay.requests.map(({ notification }) => notification.tokens),
    };
  }

  it('sends an iOS alert with the topic, and the target under data.body', async () => {
    const { notify, addDevice, requests, player, teamId } = await createRelayFixture();
    await addDevice(player, 'apns-token', 'ios');

    await notify();

    expect(requests).toMatchObject([
      {
        path: '/api/push',
        notification: {
          tokens: ['apns-token'],
          platform: 1,
          topic: IOS_BUNDLE_ID,
          title: 'Dana Kim commented',
          message: 'Chest up.',
          data: {
            body: { user_id: player, team_id: teamId, target_type: 'video', target_id: 'video-1' },
          },
        },
      },
    ]);
  });

  it('sends an Android push with a channel and no topic', async () => {
    const { notify, addDevice, requests, player } = await createRelayFixture();
    await addDevice(player, 'fcm-token', 'android');

    await notify();

    expect(requests[0].notification).toMatchObject({
      platform: 2,
      android: { notification: { channel_id: 'comments' } },
    });
    expect(requests[0].notification).not.toHaveProperty('topic');
  });

  it('sends credentials in relayUrl as a Basic header', async () => {
    const { notify, addDevice, connectRelay, url, requests, player } = await createRelayFixture();
    connectRelay(url.replace('//', '//backend:p%40ss@'));
    await addDevice(player, 'token');

    await notify();

    expect(requests[0].headers.authorization).toBe(`Basic ${btoa('backend:p@ss')}`);
  });

  it.each(['BadDeviceToken', 'Unregistered', 'Requested entity was not found.'])(
    'deletes only the device that fails with "%s"',
    async (error) => {
      const { notify, addDevice, listData, player } = await createRelayFixture({ invalid: error });
      await addDevice(player, 'invalid');
      await addDevice(player, 'valid');

      await notify();

      expect(await listData('devices')).toMatchObject([{ push_token: 'valid' }]);
    },
  );

  it('keeps a device after a temporary failure', async () => {
    const { notify, addDevice, listData, player } = await createRelayFixture({
      token: 'TooManyRequests',
    });
    await addDevice(player, 'token');

    await notify();

    expect(await listData('devices')).toHaveLength(1);
  });

  it('sends once to a token that one account registered twice', async () => {
    const { notify, addDevice, listTokens, player } = await createRelayFixture();
    await addDevice(player, 'token');
    await addDevice(player, 'token');

    await notify();

    expect(listTokens()).toEqual([['token']]);
  });

  it('sends to a shared token only for the account that registered it last', async () => {
    const { notify, addDevice, requests, player, teammate } = await createRelayFixture();
    await addDevice(player, 'shared');
    await addDevice(teammate, 'shared');

    await notify({ recipientId: player });
    await notify({ recipientId: teammate });

    expect(requests.map(({ notification }) => notification.data.body.user_id)).toEqual([teammate]);
  });

  it('sends nothing to a device that was detached after sign-out', async () => {
    const { notify, addDevice, callOperation, requests, player } = await createRelayFixture();
    await callOperation(null, 'detachDevice', { deviceId: await addDevice(player, 'token') });

    await notify();

    expect(requests).toEqual([]);
  });

  it('is recorded by the dev push inbox', async () => {
    const { notify, addDevice, connectRelay, player } = await createNotificationFixture();
    const inbox = await startPushInbox({ host: LOOPBACK_HOST, port: 0 });
    onTestFinished(inbox.close);
    connectRelay(inbox.url);
    await addDevice(player, 'token');

    await notify();

    expect(await (await fetch(`${inbox.url}/pushes`)).json()).toMatchObject([
      { userId: player, payload: { kind: 'coach_comment', body: 'Chest up.' } },
    ]);
  });
});
