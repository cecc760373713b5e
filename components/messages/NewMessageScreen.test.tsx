import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { getRecipientsQuery } from '@/services/messages/messageQueries';
import { MEMBERS, renderScreen, TEAM_ID } from '@/tests/support/renderScreen';
import { NewMessageScreen } from './NewMessageScreen';

function renderPicker({ players = [MEMBERS.player, MEMBERS.teammate], ...options }) {
  return renderScreen(<NewMessageScreen />, {
    queries: [
      [getRecipientsQuery(TEAM_ID, 'player'), players],
      [getRecipientsQuery(TEAM_ID, 'coach'), [MEMBERS.coach]],
    ],
    ...options,
  });
}

it.each([
  ['player', 'Dana Kim'],
  ['coach', 'Maya Ortiz'],
])('opens the same thread when the %s chooses %s', async (as, name) => {
  await renderPicker({ as });

  await userEvent.press(screen.getByText(name));

  expect(router.replace).toHaveBeenCalledWith(`/messages/${TEAM_ID}_coach_player`);
});

it('leaves out blocked members', async () => {
  await renderPicker({ as: 'player', user: { blocked_user_ids: ['coach'] } });

  expect(screen.getByText('No coaches to message')).toBeOnTheScreen();
});

it('searches names without regard to case and accents', async () => {
  const players = range(7).map((index) => ({
    ...MEMBERS.player,
    user_id: `player-${index}`,
    display_name: index === 0 ? 'Zoé Martin' : 'Jun Tanaka',
  }));
  await renderPicker({ as: 'coach', players });

  await userEvent.paste(screen.getByLabelText('Search by name'), 'zoe');

  expect(screen.getByText('Zoé Martin')).toBeOnTheScreen();
  expect(screen.queryByText('Jun Tanaka')).not.toBeOnTheScreen();
});
