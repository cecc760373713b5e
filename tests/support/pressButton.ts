import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the button with the given accessible name is enabled, and presses it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
