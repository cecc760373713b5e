import { AppError } from '@clubform/domain/errors';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useToastStore } from '@/stores/toastStore';
import { renderScreen } from '@/tests/support/renderScreen';
import { ConfirmSheet } from './ConfirmSheet';

async function confirmDeletion(onConfirm) {
  const onClose = jest.fn();
  await renderScreen(
    <ConfirmSheet
      isOpen
      title="Delete this clip?"
      message="Its comments go too."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  return onClose;
}

it('closes after onConfirm resolves', async () => {
  const onClose = await confirmDeletion(async () => {});

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

it('stays open with the cause when onConfirm rejects', async () => {
  const onClose = await confirmDeletion(() => Promise.reject(new AppError('offline', 'offline')));

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('reports a failure in a toast once the sheet has closed', async () => {
  let rejectRequest;
  await confirmDeletion(() => new Promise((_resolve, reject) => (rejectRequest = reject)));
  screen.unmount();

  rejectRequest(new AppError('timeout', 'no response'));

  await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch(/took too long/));
});
