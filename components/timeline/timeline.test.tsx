import { AppError } from '@clubform/domain/errors';
import { MAX_POST_LENGTH } from '@clubform/domain/limits';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getPostQuery, getTimelineQuery } from '@/services/timeline/postQueries';
import { updatePost } from '@/services/timeline/postWrites';
import { getVideoLookupQuery, getVideoQuery } from '@/services/videos/videoQueries';
import { enqueueOutboxItem } from '@/stores/outboxStore';
import { useToastStore } from '@/stores/toastStore';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import {
  createAttachedVideo,
  createPost,
  runOutboxInEachTest,
} from '@/tests/support/timelineFixtures';
import { EditPostScreen } from './EditPostScreen';
import { NewPostScreen } from './NewPostScreen';
import { PostDetailScreen } from './PostDetailScreen';
import { TimelineScreen } from './TimelineScreen';

jest.mock('@/services/timeline/postWrites');

const TIMELINE_QUERY = getTimelineQuery(TEAM_ID);
const POST_QUERY = getPostQuery(TEAM_ID, 'post-1');
const VIDEO_LOOKUP = getVideoLookupQuery(TEAM_ID);
const BODY_LABEL = 'How did practice go?';
const send = runOutboxInEachTest();

function typeBody(text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(BODY_LABEL), text));
}

describe('TimelineScreen', () => {
  function renderTimeline(posts, { videosById, ...options } = {}) {
    const queries = [
      [TIMELINE_QUERY, posts],
      [VIDEO_LOOKUP, videosById],
    ];
    return renderScreen(<TimelineScreen />, { queries, ...options });
  }

  function enqueuePost(body) {
    const content = { kind: 'post', body, video_id: null, practiced_on: '2025-03-04' };
    return act(() => enqueueOutboxItem(TEAM_ID, content));
  }

  it('invites the first post', async () => {
    await renderTimeline([]);

    expect(screen.getByText("No posts yet — share today's practice.")).toBeOnTheScreen();
  });

  it("shows a post's author, practice date, clip and counts", async () => {
    const reaction_counts = { fire: 7, like: 0, clap: 0, muscle: 0 };
    const post = createPost({ video_id: 'video-1', reaction_counts, comment_count: 4 });
    await renderTimeline([post], { videosById: { 'video-1': [createAttachedVideo()] } });

    expect(screen.getByText('Jun Tanaka')).toBeOnTheScreen();
    expect(screen.getByText('Practiced Mar 4, 2025')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Watch Squat, score 82' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Fire, 7' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '4 comments' })).toBeOnTheScreen();
  });

  it('shows only the text of a post whose video was deleted', async () => {
    await renderTimeline([createPost({ video_id: 'video-1' })], { videosById: { 'video-1': [] } });

    expect(screen.getByText('Good practice today.')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('opens a post when its text is pressed', async () => {
    await renderTimeline([createPost()]);

    await userEvent.press(screen.getByText('Good practice today.'));

    expect(router.push).toHaveBeenCalledWith('/posts/post-1');
  });

  it('ends a pull to refresh with the cause while offline', async () => {
    await renderTimeline([createPost()], { isOnline: false });

    await act(async () => screen.getByTestId('timeline').props.refreshControl.props.onRefresh());

    await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/offline/));
  });

  it('hides the posts of a blocked member', async () => {
    await renderTimeline([createPost()], { user: { blocked_user_ids: ['teammate'] } });

    expect(screen.queryByText('Good practice today.')).toBeNull();
  });

  it('lists a post once when the server has it before the outbox is told', async () => {
    const { emitResult } = await renderTimeline([]);
    const id = await enqueuePost('Sent once.');

    await emitResult(TIMELINE_QUERY, [createPost({ id, author_id: 'player', body: 'Sent once.' })]);

    expect(screen.getAllByText('Sent once.')).toHaveLength(1);
  });

  it('keeps the text of a rejected post, with Retry and Discard', async () => {
    send.mockRejectedValue(new AppError('forbidden', 'denied'));
    await renderTimeline([]);

    await enqueuePost('Refused.');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(screen.getByText('Refused.')).toBeOnTheScreen();
  });
});

describe('PostDetailScreen', () => {
  function renderDetail(queries, options = {}) {
    return renderScreen(<PostDetailScreen />, {
      params: { postId: 'post-1' },
      queries,
      ...options,
    });
  }

  it.each([
    ['a missing post', null, 'Not found'],
    ['a deleted post', createPost({ deleted_at: 2000 }), 'Not found'],
    ["a post of the user's other team", createPost({ team_id: 'team-2' }), 'Switch team'],
  ])('replaces %s with a notice', async (_name, post, expectedText) => {
    await renderDetail([[POST_QUERY, post]]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows Not found for an id that is a path', async () => {
    await renderDetail([], { params: { postId: 'post-1/comments' } });

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });

  it('opens a post from the timeline while offline', async () => {
    await renderDetail([[TIMELINE_QUERY, [createPost()]]], { isOnline: false });

    expect(screen.getByText('Good practice today.')).toBeOnTheScreen();
  });

  it("hides a blocked member's post that was opened by link", async () => {
    await renderDetail([[POST_QUERY, createPost()]], { user: { blocked_user_ids: ['teammate'] } });

    expect(screen.queryByText('Good practice today.')).toBeNull();
  });
});

describe('NewPostScreen', () => {
  async function submitPost(body) {
    await typeBody(body);
    await pressButton('Post');
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'));
    return send.mock.calls[0][0];
  }

  it.each([
    [' \n\u3000', 'Write something about practice.'],
    ['練'.repeat(MAX_POST_LENGTH + 1), 'Keep it to 2,000 characters or fewer.'],
  ])('refuses invalid text (case %#)', async (body, expectedMessage) => {
    await renderScreen(<NewPostScreen />);
    await typeBody(body);

    await pressButton('Post');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(send).not.toHaveBeenCalled();
  });

  it.each([
    ['player', { video_id: 'video-1', practiced_on: '2025-02-01' }],
    ['teammate', { video_id: null }],
  ])("posts a shared video of %s's as %j", async (owner_id, expectedFields) => {
    const video = createAttachedVideo({ owner_id });
    const queries = [[getVideoQuery(TEAM_ID, video.id), video]];
    await renderScreen(<NewPostScreen />, { params: { videoId: video.id }, queries });

    expect(await submitPost('New best.')).toMatchObject(expectedFields);
  });

  it('posts without a clip that was deleted after it was attached', async () => {
    const queries = [[getVideoQuery(TEAM_ID, 'video-1'), createAttachedVideo()]];
    const options = { params: { videoId: 'video-1' }, queries };
    const { emitResult } = await renderScreen(<NewPostScreen />, options);

    await emitResult(VIDEO_LOOKUP, { 'video-1': [] });

    expect(await submitPost('New best.')).toMatchObject({ video_id: null });
  });

  it('restores a draft', async () => {
    await renderScreen(<NewPostScreen />);
    await typeBody('Half a thought');
    screen.unmount();

    await renderScreen(<NewPostScreen />);

    expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('Half a thought');
  });

  it("does not show one user's draft to another", async () => {
    await renderScreen(<NewPostScreen />);
    await typeBody('Half a thought');
    screen.unmount();

    await renderScreen(<NewPostScreen />, { as: 'teammate' });

    expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('');
  });

  it('starts empty after a post was sent', async () => {
    await renderScreen(<NewPostScreen />);
    await submitPost('Done.');
    screen.unmount();

    await renderScreen(<NewPostScreen />);

    expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('');
  });
});

describe('EditPostScreen', () => {
  function renderEditor(author_id) {
    const queries = [[POST_QUERY, createPost({ author_id })]];
    return renderScreen(<EditPostScreen />, { params: { postId: 'post-1' }, queries });
  }

  it("offers no form for a teammate's post", async () => {
    await renderEditor('teammate');

    expect(screen.queryByLabelText(BODY_LABEL)).toBeNull();
  });

  it('keeps the edited text when saving fails', async () => {
    updatePost.mockRejectedValue(new AppError('timeout', 'no response'));
    await renderEditor('player');
    await typeBody('Edited.');

    await pressButton('Save changes');

    expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('Edited.');
  });
});
