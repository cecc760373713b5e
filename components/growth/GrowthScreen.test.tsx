import { formatCalendarDate } from '@clubform/domain/dates';
import { AppError } from '@clubform/domain/errors';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  getPracticeLogsQuery,
  getSummariesQuery,
  getTeamSummariesQuery,
} from '@/services/growth/growthQueries';
import { createPracticeLog } from '@/services/growth/practiceLogWrites';
import { getMemberListQuery } from '@/services/teams/teamQueries';
import { MEMBERS, renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { GrowthScreen } from './GrowthScreen';

jest.mock('@/services/growth/practiceLogWrites');

const YEAR = new Date().getFullYear();
const VIDEO = { id: 'video-1', movement_key: 'squat', movement_label: 'Squat', score: 82 };
const SUMMARY = {
  user_id: 'player',
  days: { [formatCalendarDate(new Date())]: { minutes: 90, videos: [VIDEO] } },
};

function renderGrowth(summaries, logs = []) {
  return renderScreen(<GrowthScreen />, {
    queries: [
      [getSummariesQuery(TEAM_ID, 'player'), summaries],
      [getPracticeLogsQuery(TEAM_ID, 'player'), logs],
    ],
  });
}

async function submitMinutes(minutes) {
  await renderGrowth([]);
  await userEvent.press(screen.getByRole('button', { name: 'Log practice' }));
  fireEvent.changeText(screen.getByLabelText('Minutes'), minutes);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('invites a player without practice to log one', async () => {
  await renderGrowth([]);

  expect(screen.getByText('Log your first practice.')).toBeOnTheScreen();
});

it('opens the clip of a personal best', async () => {
  await renderGrowth([SUMMARY]);

  await userEvent.press(screen.getByRole('button', { name: /Squat/ }));

  expect(router.push).toHaveBeenCalledWith('/videos/video-1');
});

it('shows the range beside minutes that are out of it', async () => {
  await submitMinutes('601');

  expect(await screen.findByText('Enter whole minutes from 1 to 600.')).toBeOnTheScreen();
  expect(createPracticeLog).not.toHaveBeenCalled();
});

it('keeps the input when saving fails', async () => {
  createPracticeLog.mockRejectedValue(new AppError('timeout', 'no response'));

  await submitMinutes('75');

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('75');
});

it('keeps the edits of a log when its deletion is cancelled', async () => {
  const log = { id: 'log-1', practiced_on: formatCalendarDate(new Date()), minutes: 90 };
  await renderGrowth([SUMMARY], [log]);
  await userEvent.press(screen.getByRole('button', { name: /90 min/ }));
  fireEvent.changeText(screen.getByLabelText('Minutes'), '75');

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('75');
});

it("opens a player's growth from the coach's overview", async () => {
  await renderScreen(<GrowthScreen />, {
    as: 'coach',
    queries: [
      [getMemberListQuery(TEAM_ID), Object.values(MEMBERS)],
      [getTeamSummariesQuery(TEAM_ID, YEAR), [SUMMARY]],
    ],
  });

  await userEvent.press(screen.getByRole('button', { name: /1 clip to review/ }));

  expect(router.push).toHaveBeenCalledWith('/team/players/player');
});
