import { parseThreadId } from '@clubform/domain/documents/directMessage';
import { AppError } from '@clubform/domain/errors';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getMessagesQuery, getThreadQuery } from '@/services/messages/messageQueries';
import { getMemberLookupQuery } from '@/services/session/sessionQueries';
import { useDraftStore } from '@/stores/draftStore';
import { startOutbox } from '@/stores/outboxStore';
import { MEMBERS, renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { ThreadScreen } from './ThreadScreen';

const threadId = `${TEAM_ID}_coach_player`;
const key = parseThreadId(threadId);
const thread = { ...key, id: threadId, unread_counts: {}, unread_user_ids: [] };

function createMessage(fields = {}) {
  const defaults = { id: 'message-1', sender_id: 'coach', image_key: null, read_at: null };
  return { ...defaults, body: 'Good work today.', created_at: Date.now(), ...fields };
}

let stopOutbox;
afterEach(() =>
  act(async () => {
    stopOutbox();
    useDraftStore.setState(useDraftStore.getInitialState());
  }),
);

async function renderThread({ messages = [createMessage()], queries = [], ...options } = {}) {
  const sender = { send: jest.fn(() => new Promise(() => {})), deleteFiles: async () => {} };
  const rendered = await renderScreen(<ThreadScreen />, {
    params: { threadId },
    queries: [[getThreadQuery(key), [thread]], [getMessagesQuery(thread), messages], ...queries],
    operations: { markThreadRead: async () => null },
    ...options,
  });
  await act(async () => (stopOutbox = startOutbox('player', sender)));
  return { ...rendered, sender };
}

async function sendText(text) {
  await userEvent.paste(screen.getByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function sendRejectedText(sender) {
  sender.send.mockRejectedValueOnce(new AppError('forbidden', 'denied'));
  await sendText('Thanks!');
  await screen.findByText("Messages can't be sent in this conversation.");
}

it('separates days', async () => {
  const yesterday = createMessage({
    id: 'message-0',
    created_at: Date.now() - 24 * 60 * 60 * 1000,
  });

  await renderThread({ messages: [createMessage(), yesterday] });

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('reports an unread message as read', async () => {
  const { services } = await renderThread();

  await waitFor(() =>
    expect(services.callOperation).toHaveBeenCalledWith('markThreadRead', {
      threadId,
      messageId: 'message-1',
    }),
  );
});

it('marks a message as pending while offline', async () => {
  const { sender } = await renderThread({ isOnline: false });

  await sendText('Thanks!');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(sender.send).not.toHaveBeenCalled();
});

it('queues the creation of the thread with a first message', async () => {
  const { sender } = await renderThread({ queries: [[getThreadQuery(key), []]] });

  await sendText('  Hello  ');

  await waitFor(() =>
    expect(sender.send.mock.calls[0][0]).toMatchObject({
      body: 'Hello',
      recipient_id: 'coach',
      opens_thread: true,
    }),
  );
});

it('sends a rejected message again on Retry', async () => {
  const { sender } = await renderThread();
  await sendRejectedText(sender);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(sender.send).toHaveBeenCalledTimes(2));
});

it('removes a rejected message once Discard is confirmed', async () => {
  const { sender } = await renderThread();
  await sendRejectedText(sender);

  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Discard message' }));

  await waitFor(() => expect(screen.queryByText('Thanks!')).not.toBeOnTheScreen());
});

it.each([
  ['left the team', [], /isn't in the team any more/],
  ['became a player', [{ ...MEMBERS.coach, role: 'player' }], /only between a coach and a player/],
])('is read-only after the coach %s', async (_name, matches, expectedNotice) => {
  await renderThread({ queries: [[getMemberLookupQuery(TEAM_ID), { coach: matches }]] });

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it("hides a blocked member's messages", async () => {
  await renderThread({ user: { blocked_user_ids: ['coach'] } });

  expect(screen.queryByText('Good work today.')).not.toBeOnTheScreen();
});

it('sends no read receipt to a blocked member', async () => {
  const { services } = await renderThread({ user: { blocked_user_ids: ['coach'] } });

  expect(services.callOperation).not.toHaveBeenCalled();
});

it('offers to report a received message', async () => {
  await renderThread();

  await userEvent.press(screen.getByRole('button', { name: 'Dana Kim: Good work today.' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Report' }));

  expect(await screen.findByText('Report message')).toBeOnTheScreen();
});

it.each([`${TEAM_ID}_coach_teammate`, 'other-team_coach_player', 'not/an/id'])(
  'shows "Not found" for thread %s',
  async (otherThreadId) => {
    await renderThread({ params: { threadId: otherThreadId } });

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  },
);
