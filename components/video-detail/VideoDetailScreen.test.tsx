import { AppError } from '@clubform/domain/errors';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { FeedbackSection } from '@/components/analysis/FeedbackSection';
import { ScoreCard } from '@/components/analysis/ScoreCard';
import {
  getMovementClipsQuery,
  getPreviousClipQuery,
  getTopClipsQuery,
} from '@/services/analysis/clipHistoryQueries';
import { getVideoQuery } from '@/services/videos/videoQueries';
import { createPlaybackStore } from '@/stores/playbackStore';
import {
  buildFailedAnalysis,
  buildScoredAnalysis,
  buildScoredVideo,
} from '@/tests/support/analysisFixtures';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { renderVideoDetail } from '@/tests/support/renderVideoDetail';
import { VideoDetailScreen } from './VideoDetailScreen';

jest.mock('expo-video', () => require('@/tests/support/mockExpoVideo'));

const VIDEO = buildScoredVideo();
const FAILED = { status: 'failed', score: null };
// For tests that need no player, which is most of the screen's render time.
const FAILED_WITHOUT_RENDITION = { ...FAILED, rendition: null };

describe('status', () => {
  it.each([
    ['a missing video', VIDEO.id],
    ['a malformed id', 'a/b'],
  ])('shows "Not found" for %s', async (_name, videoId) => {
    await renderScreen(<VideoDetailScreen />, {
      params: { videoId },
      queries: [[getVideoQuery(TEAM_ID, VIDEO.id), null]],
    });

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });

  it("hides a blocked member's video", async () => {
    await renderScreen(<VideoDetailScreen />, {
      as: 'teammate',
      user: { blocked_user_ids: [VIDEO.owner_id] },
      params: { videoId: VIDEO.id },
      queries: [[getVideoQuery(TEAM_ID, VIDEO.id), VIDEO]],
    });

    expect(screen.getByText('This video is from someone you blocked')).toBeOnTheScreen();
  });

  it('shows "You\'re offline" when the video cannot load', async () => {
    await renderScreen(<VideoDetailScreen />, { params: { videoId: VIDEO.id }, isOnline: false });

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('shows the progress of a running job instead of the previous result', async () => {
    await renderVideoDetail({
      video: { status: 'analyzing', score: null, analysis_progress: 0.64 },
    });

    expect(screen.getByText('64%')).toBeOnTheScreen();
    expect(screen.queryByText('Work on')).toBeNull();
  });

  it('keeps the comment composer open when the score arrives during typing', async () => {
    const { video, emitResult } = await renderVideoDetail({
      video: { status: 'analyzing', score: null, rendition: null },
    });
    fireEvent(screen.getByLabelText('Add a comment'), 'focus');

    await emitResult(getVideoQuery(TEAM_ID, video.id), { ...video, status: 'analyzed', score: 82 });

    expect(screen.getByLabelText('Score 82 out of 100')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
  });

  it('announces the status to screen readers', async () => {
    await renderVideoDetail({ video: { status: 'uploaded', score: null, rendition: null } });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Waiting to analyze');
  });

  it.each(['uploading', 'uploaded', 'analyzing', 'failed'])(
    'offers reactions and comments while the status is %s',
    async (status) => {
      await renderVideoDetail({
        video: { status, score: null, rendition: null },
        analysis: buildFailedAnalysis(),
      });

      expect(screen.getByLabelText('Fire, 0')).toBeOnTheScreen();
      expect(screen.getByLabelText('Add a comment')).toBeOnTheScreen();
    },
  );
});

describe('a failed analysis', () => {
  it('still plays', async () => {
    const { player } = await renderVideoDetail({ video: FAILED, analysis: buildFailedAnalysis() });

    await pressButton('Play');

    expect(player.playing).toBe(true);
  });

  it.each([
    ['to a teammate', { as: 'teammate' }],
    ['after three retries', { video: { ...FAILED_WITHOUT_RENDITION, retry_count: 3 } }],
    ['for an unreadable file', { analysis: buildFailedAnalysis({ error_code: 'invalid_file' }) }],
  ])('offers no retry %s', async (_name, options) => {
    await renderVideoDetail({
      video: FAILED_WITHOUT_RENDITION,
      analysis: buildFailedAnalysis(),
      ...options,
    });

    expect(screen.getByText('No score for this clip')).toBeOnTheScreen();
    expect(screen.queryByText('Retry analysis')).toBeNull();
  });

  it('opens the AI coach', async () => {
    await renderVideoDetail({ video: FAILED_WITHOUT_RENDITION, analysis: buildFailedAnalysis() });

    await pressButton('Ask AI coach');

    expect(router.push).toHaveBeenCalledWith('/videos/video-1/coach');
  });

  it('shows why a retry was refused', async () => {
    const retryAnalysis = () => Promise.reject(new AppError('offline', 'no connection'));
    await renderVideoDetail({
      video: FAILED_WITHOUT_RENDITION,
      analysis: buildFailedAnalysis(),
      operations: { retryAnalysis },
    });

    await pressButton('Retry analysis');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });
});

describe('a score', () => {
  function renderWithEarlierClip(score) {
    const earlier = buildScoredVideo({ id: 'video-0', score });
    const topClips = score > VIDEO.score ? [earlier, VIDEO] : [VIDEO, earlier];
    return renderScreen(<ScoreCard video={VIDEO} analysis={buildScoredAnalysis()} />, {
      queries: [
        [getPreviousClipQuery(VIDEO), [earlier]],
        [getTopClipsQuery(VIDEO), topClips],
      ],
    });
  }

  function renderFeedback(analysisFields) {
    const playback = createPlaybackStore(30, 300);
    return renderScreen(
      <FeedbackSection analysis={buildScoredAnalysis(analysisFields)} playback={playback} />,
    );
  }

  it.each([
    [76, 'Up 6 from last time'],
    [82, 'Same as last time'],
    [90, 'Down 8 from last time'],
  ])('after an earlier %i reads "%s"', async (earlierScore, expectedText) => {
    await renderWithEarlierClip(earlierScore);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [76, 1],
    [82, 0],
  ])('after an earlier %i has %i "Personal best" badges', async (earlierScore, expectedCount) => {
    await renderWithEarlierClip(earlierScore);

    expect(screen.queryAllByText('Personal best')).toHaveLength(expectedCount);
  });

  it('says when the check was general', async () => {
    await renderFeedback({ movement_id: 'general' });

    expect(screen.getByText(/This is a general check/)).toBeOnTheScreen();
  });

  it('gives a filming tip for a skipped checkpoint', async () => {
    const skipped_checkpoints = [{ id: 'knees', name: 'Knee line', tip: 'Film from the front.' }];

    await renderFeedback({ skipped_checkpoints });

    expect(screen.getByText('Film from the front.')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it.each([
    ['Ask AI coach', '/videos/video-1/coach'],
    ['Share to timeline', '/posts/new?videoId=video-1'],
  ])('"%s" opens %s', async (name, expectedPath) => {
    await renderVideoDetail();

    await pressButton(name);

    expect(router.push).toHaveBeenCalledWith(expectedPath);
  });

  it("offers a teammate none of the owner's actions", async () => {
    await renderVideoDetail({ as: 'teammate' });

    await pressButton('Video options');

    expect(screen.getByText('Report video')).toBeOnTheScreen();
    expect(screen.queryByText(/Delete video|Change movement|Share to timeline/)).toBeNull();
  });

  it('opens Compare with the picked clip', async () => {
    const clips = [VIDEO, buildScoredVideo({ id: 'video-0', score: 61 })];
    await renderVideoDetail({ queries: [[getMovementClipsQuery(VIDEO, 'owner'), clips]] });

    await pressButton('Compare with another clip');
    fireEvent.press(await screen.findByText('Score 61'));

    expect(router.push).toHaveBeenCalledWith('/compare?first=video-1&second=video-0');
  });

  it('allows no further change of movement at the limit', async () => {
    await renderVideoDetail({ video: { reanalysis_count: 5 } });

    await pressButton('Change movement');
    fireEvent.press(screen.getByText('Lunge'));

    expect(screen.getByRole('button', { name: 'Analyze again' })).toBeDisabled();
  });

  it('asks before discarding a changed movement', async () => {
    await renderVideoDetail();
    await pressButton('Change movement');
    fireEvent.changeText(screen.getByLabelText('Movement'), 'Goblet squat');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('leaves the screen when the row disappears before the deletion is confirmed', async () => {
    let resolveDeletion;
    const deletion = new Promise((resolve) => (resolveDeletion = resolve));
    const { emitResult } = await renderVideoDetail({ operations: { deleteVideo: () => deletion } });
    await pressButton('Video options');
    await pressButton('Delete video');
    await pressButton('Delete');

    await emitResult(getVideoQuery(TEAM_ID, VIDEO.id), null);
    resolveDeletion(null);

    await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
  });
});
