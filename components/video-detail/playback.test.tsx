import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AppState } from 'react-native';
import { CompareScreen } from '@/components/compare/CompareScreen';
import { useHasPlayerLoaded } from '@/hooks/playback/useHasPlayerLoaded';
import { getCommentsQuery } from '@/services/feedback/comments';
import { buildScoredAnalysis, buildScoredVideo } from '@/tests/support/analysisFixtures';
import { FakeVideoPlayer } from '@/tests/support/fakeVideoPlayer';
import { listRenderedComponents } from '@/tests/support/listRenderedComponents';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import {
  listVideoQueries,
  loadPlayers,
  renderVideoDetail,
  serveKeypoints,
} from '@/tests/support/renderVideoDetail';

jest.mock('expo-video', () => require('@/tests/support/mockExpoVideo'));

const FPS = 30;

function getFrameIndex(player) {
  return Math.floor(player.currentTime * FPS);
}

describe('seeking', () => {
  it('shows the time of the t parameter', async () => {
    const { player } = await renderVideoDetail({ params: { t: '7' } });

    expect(getFrameIndex(player)).toBe(210);
  });

  it('ignores a t parameter that is not a time', async () => {
    const { player } = await renderVideoDetail({ params: { t: 'soon' } });

    expect(getFrameIndex(player)).toBe(0);
  });

  it("pauses on a tapped finding's frame", async () => {
    const { player } = await renderVideoDetail();
    await pressButton('Play');

    fireEvent.press(screen.getByText('Keep your chest up'));

    expect([getFrameIndex(player), player.playing]).toEqual([210, false]);
  });

  it("draws a tapped finding's angle until the frame changes", async () => {
    await renderVideoDetail();
    fireEvent.press(screen.getByText('Keep your chest up'));
    expect(await screen.findByTestId('finding-highlight')).toHaveTextContent('54°');

    await pressButton('Next frame');

    expect(screen.queryByTestId('finding-highlight')).toBeNull();
  });

  it('seeks to the key event of a tapped repetition', async () => {
    const { player } = await renderVideoDetail();
    fireEvent.press(screen.getByText('Angles'));

    await pressButton('Rep 1, score 94');

    expect(getFrameIndex(player)).toBe(60);
  });

  it("moves one second for a screen reader's increment", async () => {
    const { player } = await renderVideoDetail();

    fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getFrameIndex(player)).toBe(FPS);
  });

  it('marks a pinned comment on the scrubber', async () => {
    const comment = { id: 'comment-1', author_id: 'coach', body: 'Here.', t_sec: 4, created_at: 0 };

    await renderVideoDetail({
      queries: [[getCommentsQuery(TEAM_ID, { type: 'video', id: 'video-1' }), [comment]]],
    });

    expect(screen.getByTestId('marker-comment')).toBeOnTheScreen();
  });

  it('keeps the position in full screen', async () => {
    await renderVideoDetail({ params: { t: '7' } });

    await pressButton('Full screen');

    const [fullScreenPlayer] = await loadPlayers();
    expect(getFrameIndex(fullScreenPlayer)).toBe(210);
  });
});

describe('playing', () => {
  it.each([
    ['Feedback', ['Playhead', 'SkeletonPaths']],
    ['Angles', ['AngleCursor', 'Playhead', 'SkeletonPaths']],
  ])('on the %s tab re-renders only %j for a frame', async (tab, expectedComponents) => {
    const { player } = await renderVideoDetail();
    await screen.findByTestId('skeleton');
    fireEvent.press(screen.getByText(tab));
    await pressButton('Play');

    const rendered = listRenderedComponents(() => {
      for (const frameIndex of range(1, 20)) act(() => player.advanceTo(frameIndex / FPS));
    });

    expect(rendered).toEqual(expectedComponents);
  });

  it('pauses when the app goes to the background', async () => {
    const { player } = await renderVideoDetail();
    await pressButton('Play');

    act(() =>
      AppState.addEventListener.mock.calls.forEach(
        ([type, listener]) => type === 'change' && listener('background'),
      ),
    );

    expect(player.playing).toBe(false);
  });
});

describe('a status that the player reached before the first commit', () => {
  it('counts as loaded when it is "readyToPlay"', () => {
    const player = new FakeVideoPlayer('clip.mp4');
    player.finishLoading();

    const { result } = renderHook(() => useHasPlayerLoaded(player, jest.fn()));

    expect(result.current).toBe(true);
  });

  it('is reported when it is "error"', () => {
    const player = new FakeVideoPlayer('clip.mp4');
    const onError = jest.fn();
    player.fail('HTTP 403');

    renderHook(() => useHasPlayerLoaded(player, onError));

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('an expired URL', () => {
  function createMediaStore() {
    let issuedCount = 0;
    return { getReadUrl: async (key) => `https://media.example/${key}?signature=${issuedCount++}` };
  }

  async function failAndReplacePlayer(player) {
    await act(async () => player.fail('HTTP 403'));
    await waitFor(() =>
      expect(screen.getByTestId('video-view').props.player.source).not.toBe(player.source),
    );
    return (await loadPlayers())[0];
  }

  it('is renewed, and playback continues from the same frame', async () => {
    const { player } = await renderVideoDetail({
      params: { t: '7' },
      services: { mediaStore: createMediaStore() },
    });

    const renewedPlayer = await failAndReplacePlayer(player);

    expect(getFrameIndex(renewedPlayer)).toBe(210);
  });

  it('is renewed only once before the error is shown', async () => {
    const { player } = await renderVideoDetail({ services: { mediaStore: createMediaStore() } });
    const renewedPlayer = await failAndReplacePlayer(player);

    await act(async () => renewedPlayer.fail('HTTP 403'));

    expect(screen.getByRole('button', { name: 'Reload clip' })).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  function renderCompare(secondFields = {}, options = {}) {
    const repetitions = [{ start_sec: 4, key_event_sec: 5, end_sec: 6, score: 82 }];
    serveKeypoints();
    return renderScreen(<CompareScreen />, {
      ...options,
      params: { first: 'video-1', second: 'video-2' },
      queries: [
        ...listVideoQueries(buildScoredVideo(), buildScoredAnalysis()),
        ...listVideoQueries(
          buildScoredVideo({ id: 'video-2', ...secondFields }),
          buildScoredAnalysis({ repetitions }),
        ),
      ],
    });
  }

  it('starts both clips on the key event of their best repetition', async () => {
    await renderCompare();

    expect((await loadPlayers()).map(getFrameIndex)).toEqual([60, 150]);
  });

  it('steps both clips together', async () => {
    await renderCompare();
    const players = await loadPlayers();

    await pressButton('Next frame');

    expect(players.map(getFrameIndex)).toEqual([61, 151]);
  });

  it('aligns again on another repetition', async () => {
    await renderCompare();
    const players = await loadPlayers();

    await pressButton('Next rep of clip A');

    expect(players.map(getFrameIndex)).toEqual([210, 150]);
  });

  it("hides a blocked member's clip", async () => {
    await renderCompare({ owner_id: 'teammate' }, { user: { blocked_user_ids: ['teammate'] } });

    expect(screen.getByText('This video is from someone you blocked')).toBeOnTheScreen();
  });

  it.each([
    [{ movement_key: 'lunge' }, 'Pick two clips of the same movement.'],
    [{ status: 'analyzing', score: null }, 'Both clips need a score first.'],
  ])('refuses a second clip with %j', async (secondFields, expectedText) => {
    await renderCompare(secondFields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
