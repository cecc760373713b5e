import { formatCalendarDate } from '@clubform/domain/dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getFirstPlayersQuery } from '@/services/videos/playerQueries';
import { getUserVideosQuery, getVideosQuery } from '@/services/videos/videoQueries';
import { useUploadStore } from '@/stores/uploadStore';
import { pressButton } from '@/tests/support/pressButton';
import { MEMBERS, renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { VideosScreen } from './VideosScreen';

const TODAY = formatCalendarDate(new Date());
const OWN_VIDEOS = getUserVideosQuery(TEAM_ID, 'player');
const SQUAT = {
  id: 'squat',
  owner_id: 'player',
  movement_label: 'Squat',
  practiced_on: TODAY,
  status: 'analyzed',
  score: 82,
  duration_s: 20,
  analysis_progress: 1,
  thumb_key: null,
  rendition: { key: 'rendition' },
};
const LUNGE = { ...SQUAT, id: 'lunge', owner_id: 'teammate', movement_label: 'Lunge' };
const UPLOAD = {
  id: 'upload',
  teamId: TEAM_ID,
  key: SQUAT.id,
  movementLabel: 'Squat',
  practicedOn: TODAY,
  status: 'pending',
  errorCode: null,
};

const manager = { retry: jest.fn(), cancel: jest.fn() };

function renderAsPlayer(videos, { uploads = [], ...options } = {}) {
  useUploadStore.setState({
    uploads,
    percentById: { upload: 64 },
    manager: Promise.resolve(manager),
  });
  return renderScreen(<VideosScreen />, { queries: [[OWN_VIDEOS, videos]], ...options });
}

function renderAsCoach(options = {}) {
  useUploadStore.setState({ uploads: [] });
  return renderScreen(<VideosScreen />, {
    as: 'coach',
    queries: [
      [getFirstPlayersQuery(TEAM_ID), [MEMBERS.teammate, MEMBERS.player]],
      [getVideosQuery(TEAM_ID, { ownerId: null, needsFeedback: false }), [SQUAT, LUNGE]],
      [getVideosQuery(TEAM_ID, { ownerId: null, needsFeedback: true }), []],
      [getUserVideosQuery(TEAM_ID, 'teammate'), [LUNGE]],
    ],
    ...options,
  });
}

describe('VideosScreen for a player', () => {
  it('invites a first upload when there are no clips', async () => {
    await renderAsPlayer([]);

    fireEvent.press(screen.getByRole('button', { name: 'Upload your first clip' }));

    expect(router.push).toHaveBeenCalledWith('/upload');
  });

  it('opens a clip', async () => {
    await renderAsPlayer([SQUAT]);

    fireEvent.press(screen.getByRole('button', { name: 'Squat, Today, Score 82' }));

    expect(router.push).toHaveBeenCalledWith('/videos/squat');
  });

  it.each([
    ['uploaded', 'Waiting to analyze'],
    ['analyzing', 'Analyzing…'],
    ['failed', 'Not scored'],
  ])('shows status %s as "%s"', async (status, label) => {
    await renderAsPlayer([{ ...SQUAT, status, score: null }]);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('offers a retry when the list fails to load', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderAsPlayer(new Error('listener failed'));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it("shows an upload's progress in place of its row", async () => {
    await renderAsPlayer([{ ...SQUAT, status: 'uploading' }], { uploads: [UPLOAD] });

    expect(screen.getAllByText(/^Uploading/)).toHaveLength(1);
    expect(screen.getByText('Uploading 64%')).toBeOnTheScreen();
  });

  it('shows an upload while offline with no cached list', async () => {
    await renderAsPlayer(undefined, { uploads: [UPLOAD], isOnline: false });

    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  });

  it('hides the row of a cancelled upload', async () => {
    await renderAsPlayer([{ ...SQUAT, status: 'uploading' }], {
      uploads: [{ ...UPLOAD, status: 'cancelled' }],
    });

    expect(screen.getByText('No clips yet')).toBeOnTheScreen();
  });

  it('explains a failed upload and retries it', async () => {
    await renderAsPlayer([], {
      uploads: [{ ...UPLOAD, status: 'failed', errorCode: 'storage_full' }],
    });
    fireEvent.press(screen.getByRole('button', { name: /Upload failed/ }));

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(screen.getByText(/Your storage is full/)).toBeOnTheScreen();
    await waitFor(() => expect(manager.retry).toHaveBeenCalledWith('upload'));
  });

  it('cancels an upload only after confirmation', async () => {
    await renderAsPlayer([], { uploads: [UPLOAD] });
    await pressButton(/Uploading 64%/);
    await pressButton('Discard clip');
    expect(manager.cancel).not.toHaveBeenCalled();

    await pressButton('Discard');

    await waitFor(() => expect(manager.cancel).toHaveBeenCalledWith('upload'));
  });
});

describe('VideosScreen for a coach', () => {
  it("shows only the selected player's clips", async () => {
    await renderAsCoach();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Jun' }));

    expect(await screen.findByText('Lunge')).toBeOnTheScreen();
    expect(screen.queryByText('Squat')).toBeNull();
  });

  it('names the selected player in the header', async () => {
    await renderAsCoach();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Jun' }));

    expect(await screen.findByText('1 clip · Jun Tanaka')).toBeOnTheScreen();
  });

  it('says when no clip needs feedback', async () => {
    await renderAsCoach();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Needs feedback' }));

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  it("hides a blocked member's clips", async () => {
    await renderAsCoach({ user: { blocked_user_ids: ['teammate'] } });

    expect(screen.queryByText('Lunge')).toBeNull();
  });
});
