import { AppError } from '@clubform/domain/errors';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { Share } from 'react-native';
import { getTeamQuery } from '@/services/session/sessionQueries';
import { getInviteQuery } from '@/services/teams/teamQueries';
import { clearDrafts, saveTextDraft, useDraftStore } from '@/stores/draftStore';
import { useOutboxStore } from '@/stores/outboxStore';
import { useThemeStore } from '@/stores/themeStore';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { ProfileScreen } from './ProfileScreen';

jest.mock('firebase/auth', () => ({ onIdTokenChanged: () => () => {}, signOut: jest.fn() }));

function renderProfile({ expiresAtMs = null, ...options } = {}) {
  const invite = { team_id: TEAM_ID, invite_code: 'K7MQ4XPA', code_expires_at: expiresAtMs };
  return renderScreen(<ProfileScreen />, {
    queries: [[getInviteQuery(TEAM_ID), invite]],
    ...options,
  });
}

beforeEach(() => {
  useOutboxStore.setState({ entries: [] });
  clearDrafts();
});

it("hides the invite code and the coach's rows from a player", async () => {
  await renderProfile();

  expect(screen.queryByText(/K7MQ|Reports|Team settings/)).toBeNull();
});

it('shares the invite code through the system sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderProfile({ as: 'coach' });

  await pressButton('Share code');

  expect(Share.share).toHaveBeenCalledWith({
    message: 'Join Northside Basketball on Clubform. Invite code: K7MQ 4XPA',
  });
});

it('offers neither Copy nor Share for an expired code', async () => {
  await renderProfile({ as: 'coach', expiresAtMs: 1 });

  expect(screen.getByText('Invite code expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Copy code|Share code/ })).toBeNull();
});

it('changes the theme', async () => {
  await renderProfile();

  await pressButton(/Appearance/);
  await userEvent.press(screen.getByRole('tab', { name: 'Light' }));

  expect(useThemeStore.getState().preference).toBe('light');
});

it('leaves with deletion when the switch is on', async () => {
  const leaveTeam = jest.fn(() => null);
  await renderProfile({ operations: { leaveTeam } });

  await pressButton('Leave team');
  await userEvent.press(screen.getByRole('switch', { name: 'Delete what I shared' }));
  await pressButton('Leave and delete');

  expect(leaveTeam).toHaveBeenCalledWith({ teamId: TEAM_ID, shouldDeleteContent: true });
});

it('tells the only coach how to become able to leave', async () => {
  const leaveTeam = () => Promise.reject(new AppError('only_coach', 'no other coach'));
  await renderProfile({ as: 'coach', operations: { leaveTeam } });

  await pressButton('Leave team');
  await userEvent.press(screen.getByLabelText('Leave team'));

  expect(await screen.findByRole('button', { name: 'Choose a coach' })).toBeOnTheScreen();
});

it('warns before signing out with an unsent item', async () => {
  useOutboxStore.setState({ entries: [{ id: 'post-1', kind: 'post', status: 'pending' }] });
  await renderProfile();

  await pressButton('Sign out');

  expect(screen.getByText(/1 post or message hasn't been sent/)).toBeOnTheScreen();
  expect(signOut).not.toHaveBeenCalled();
});

it("warns before signing out with the user's own draft", async () => {
  saveTextDraft('player/post/post-1', 'Half a thought');
  saveTextDraft('teammate/post/post-1', 'From an expired session');
  await renderProfile();

  await pressButton('Sign out');

  expect(screen.getByText(/You have 1 draft on this phone/)).toBeOnTheScreen();
});

it('discards drafts on sign-out', async () => {
  saveTextDraft('player/post/post-1', 'Half a thought');
  await renderProfile();

  await pressButton('Sign out');
  await pressButton('Discard and sign out');

  await waitFor(() => expect(useDraftStore.getState().texts).toEqual({}));
});

it('offers no switch, while offline, to a team whose membership is not cached', async () => {
  const team = { id: 'team-2', name: 'Eastfield Tennis', sport: 'tennis', member_count: 2 };
  const queries = [[getTeamQuery(team.id), team]];
  await renderProfile({ isOnline: false, user: { team_ids: [team.id] }, queries });

  await pressButton('Switch team');

  expect(screen.getByText("This team didn't load")).toBeOnTheScreen();
});

it('signs out while offline', async () => {
  await renderProfile({ isOnline: false });

  await pressButton('Sign out');
  await userEvent.press(screen.getByLabelText('Sign out'));

  await waitFor(() => expect(signOut).toHaveBeenCalled());
});
