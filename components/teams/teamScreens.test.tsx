import { AppError } from '@clubform/domain/errors';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getMemberListQuery } from '@/services/teams/teamQueries';
import { useSessionStore } from '@/stores/sessionStore';
import { pressButton } from '@/tests/support/pressButton';
import { MEMBERS, renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { JoinScreen } from './JoinScreen';
import { MembersScreen } from './MembersScreen';
import { TeamSettingsScreen } from './TeamSettingsScreen';

jest.mock('firebase/auth', () => ({ onIdTokenChanged: () => () => {} }));

describe('JoinScreen', () => {
  const team = { id: 'team-2', name: 'Eastfield Tennis', sport: 'tennis' };

  async function submitCode(code, lookUpInviteCode) {
    const result = await renderScreen(<JoinScreen />, { operations: { lookUpInviteCode } });
    fireEvent.changeText(screen.getByLabelText('Invite code'), code);
    await pressButton('Find team');
    return result;
  }

  it('offers no team creation to a player', async () => {
    await renderScreen(<JoinScreen />);

    expect(screen.queryByText('Create a team')).toBeNull();
  });

  it('shows the team name before joining', async () => {
    const { services } = await submitCode('k7mq-4xpa', () => ({ team, isMember: false }));

    expect(await screen.findByText('Eastfield Tennis')).toBeOnTheScreen();
    expect(services.callOperation.mock.calls).toEqual([['lookUpInviteCode', { code: 'K7MQ4XPA' }]]);
  });

  it('opens a team that the user already belongs to', async () => {
    await submitCode('K7MQ4XPA', () => ({ team, isMember: true }));

    await waitFor(() => expect(useSessionStore.getState().selectedTeamId).toBe(team.id));
  });

  it('refuses a short code without a request', async () => {
    const { services } = await submitCode('K7MQ');

    expect(screen.getByText('Enter all 8 characters of the code.')).toBeOnTheScreen();
    expect(services.callOperation).not.toHaveBeenCalled();
  });

  it('repeats the requestId when a team creation is retried', async () => {
    const createTeam = jest.fn(() => Promise.reject(new AppError('timeout', 'no response')));
    await renderScreen(<JoinScreen />, { as: 'coach', operations: { createTeam } });
    fireEvent.changeText(screen.getByLabelText('Team name'), 'Hill Soccer');
    await userEvent.press(screen.getByRole('radio', { name: 'Soccer' }));

    await pressButton('Create team');
    await pressButton('Retry');

    const [firstCall, secondCall] = createTeam.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });
});

describe('MembersScreen', () => {
  const queries = [[getMemberListQuery(TEAM_ID), Object.values(MEMBERS)]];

  it('filters by the search text', async () => {
    await renderScreen(<MembersScreen />, { queries });

    fireEvent.changeText(screen.getByLabelText('Search members'), 'tanaka');

    expect(screen.getByTestId('member-row')).toHaveTextContent(/Jun Tanaka/);
  });

  it('offers a player only Block for a teammate', async () => {
    await renderScreen(<MembersScreen />, { queries });

    await pressButton('Options for Jun Tanaka');

    expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
    expect(screen.queryByText(/Message|Make coach|Remove/)).toBeNull();
  });

  it('offers a new code after a removal', async () => {
    const operations = { removeMember: () => null };
    await renderScreen(<MembersScreen />, { as: 'coach', queries, operations });

    await pressButton('Options for Jun Tanaka');
    await pressButton('Remove from team');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Get new code' })).toBeOnTheScreen();
  });
});

describe('TeamSettingsScreen', () => {
  it('enables deletion only when the typed name matches', async () => {
    await renderScreen(<TeamSettingsScreen />, { as: 'coach' });
    await pressButton('Delete team');
    const getConfirmButton = () => screen.getByLabelText('Delete team');
    expect(getConfirmButton()).toBeDisabled();

    fireEvent.changeText(screen.getByLabelText(/Type the team's name/), 'northside basketball');

    expect(getConfirmButton()).toBeEnabled();
  });
});
