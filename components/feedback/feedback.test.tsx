import { ZERO_FEEDBACK_COUNTS } from '@clubform/domain/documents/feedback';
import { MAX_COMMENT_LENGTH } from '@clubform/domain/limits';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { deleteDoc, setDoc } from 'firebase/firestore';
import { getCommentsQuery } from '@/services/feedback/comments';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { createComment, runOutboxInEachTest } from '@/tests/support/timelineFixtures';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { ReactionBar } from './ReactionBar';

jest.mock('firebase/firestore', () => ({
  doc: (_db, ...path) => path.join('/'),
  setDoc: jest.fn(),
  deleteDoc: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: 'light' },
}));

const TARGET = { type: 'video', id: 'video-1' };
const send = runOutboxInEachTest();

describe('ReactionBar', () => {
  async function pressFire(writeReaction, options) {
    setDoc.mockImplementation(writeReaction);
    await renderScreen(<ReactionBar target={TARGET} counts={ZERO_FEEDBACK_COUNTS} />, options);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Fire, 0' }));
  }

  it('counts a reaction before the server answers', async () => {
    let acknowledgeWrite;
    await pressFire(() => new Promise((resolve) => (acknowledgeWrite = resolve)));

    expect(screen.getByRole('checkbox', { name: 'Fire, 1' })).toBeChecked();
    acknowledgeWrite();
  });

  it('gives haptic feedback', async () => {
    await pressFire(async () => {});

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('removes the reaction on a second press', async () => {
    await pressFire(async () => {});

    await userEvent.press(screen.getByRole('checkbox', { name: 'Fire, 1' }));

    expect(deleteDoc).toHaveBeenCalledWith(expect.stringMatching(/^reactions\/.*fire$/));
  });

  it('undoes a reaction that the server refuses', async () => {
    await pressFire(() => Promise.reject({ code: 'permission-denied' }));

    expect(await screen.findByRole('checkbox', { name: 'Fire, 0' })).not.toBeChecked();
  });

  it('says at once that a reaction needs a connection', async () => {
    await pressFire(() => new Promise(() => {}), { isOnline: false });

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Fire, 0' })).not.toBeChecked();
  });
});

describe('comments', () => {
  async function renderThread(comments, options = {}) {
    const onSeek = jest.fn();
    await renderScreen(
      <>
        <CommentList target={TARGET} onSeek={onSeek} />
        <CommentComposer target={TARGET} getPlaybackTimeSec={() => 7.4} />
      </>,
      { queries: [[getCommentsQuery(TEAM_ID, TARGET), comments]], ...options },
    );
    return { onSeek };
  }

  function typeComment(text) {
    fireEvent.changeText(screen.getByLabelText('Add a comment'), text);
  }

  it('lists the oldest comment first', async () => {
    await renderThread([
      createComment({ id: 'newer', body: 'Comment 2' }),
      createComment({ id: 'older', body: 'Comment 1' }),
    ]);

    expect(screen.getAllByText(/^Comment \d/)[0]).toHaveTextContent('Comment 1');
  });

  it.each([
    ['coach', 1],
    ['teammate', 0],
  ])("shows %s's comment with %i coach badges", async (author_id, badgeCount) => {
    await renderThread([createComment({ author_id })]);

    expect(screen.queryAllByText('Coach')).toHaveLength(badgeCount);
  });

  it('hides the comments of a blocked member', async () => {
    await renderThread([createComment()], { user: { blocked_user_ids: ['teammate'] } });

    expect(screen.queryByText('Nice work!')).toBeNull();
  });

  it('seeks to the pinned time of a comment', async () => {
    const { onSeek } = await renderThread([createComment({ t_sec: 7.4 })]);

    await pressButton('Jump to 0:07');

    expect(onSeek).toHaveBeenCalledWith(7.4);
  });

  it.each([
    ['player', 'Delete comment', 'Report comment'],
    ['teammate', 'Report comment', 'Delete comment'],
  ])("offers player, on %s's comment, %s but not %s", async (author_id, offered, withheld) => {
    await renderThread([createComment({ author_id })]);

    await pressButton(/^Options for/);

    expect(screen.getByRole('button', { name: offered })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: withheld })).toBeNull();
  });

  it('sends trimmed text with the pinned playback time', async () => {
    await renderThread([]);
    typeComment('  Knees out here. ');

    await pressButton('Pin to this moment');
    await pressButton('Send comment');

    await waitFor(() => expect(send).toHaveBeenCalled());
    expect(send.mock.calls[0][0]).toMatchObject({ body: 'Knees out here.', t_sec: 7.4 });
  });

  it('lists a comment written offline as pending', async () => {
    await renderThread(undefined, { isOnline: false });
    typeComment('From the bus.');

    await pressButton('Send comment');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('From the bus.')).toBeOnTheScreen();
  });

  it.each([
    ['white space', ' \n\u3000'],
    ['over-length text', '🔥'.repeat(MAX_COMMENT_LENGTH + 1)],
  ])('disables sending for %s', async (_name, text) => {
    await renderThread([]);

    typeComment(text);

    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });
});
