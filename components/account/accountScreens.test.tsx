import { AppError } from '@clubform/domain/errors';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { reauthenticateWithCredential, signOut, updatePassword } from 'firebase/auth';
import { resetAccountState } from '@/stores/accountStore';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen } from '@/tests/support/renderScreen';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { WelcomeScreen } from './WelcomeScreen';

jest.mock('firebase/auth', () => ({
  EmailAuthProvider: { PROVIDER_ID: 'password', credential: () => ({}) },
  onIdTokenChanged(_auth, onChange) {
    const providerData = [{ providerId: 'password' }];
    onChange({ email: 'maya@school.example', emailVerified: false, providerData });
    return () => {};
  },
  reauthenticateWithCredential: jest.fn(async () => {}),
  signInWithCustomToken: jest.fn(async () => {}),
  signOut: jest.fn(async () => {}),
  updatePassword: jest.fn(async () => {}),
}));

const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

beforeEach(resetAccountState);

describe('WelcomeScreen', () => {
  async function fillProfile() {
    const createProfile = jest.fn(() => null);
    await renderScreen(<WelcomeScreen />, { operations: { createProfile } });
    await fillField('Your name', ' Dana Kim ');
    await userEvent.press(screen.getByRole('radio', { name: 'Coach' }));
    return createProfile;
  }

  it('requires agreement to the community rules', async () => {
    const createProfile = await fillProfile();

    await pressButton('Continue');

    expect(await screen.findByText('Agree to the rules to continue.')).toBeOnTheScreen();
    expect(createProfile).not.toHaveBeenCalled();
  });

  it("creates the profile with the phone's time zone", async () => {
    const createProfile = await fillProfile();

    await userEvent.press(screen.getByRole('checkbox'));
    await pressButton('Continue');

    expect(createProfile).toHaveBeenCalledWith({
      displayName: 'Dana Kim',
      accountType: 'coach',
      hasAcceptedRules: true,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  });
});

describe('AccountScreen', () => {
  it('offers verification of an unverified address', async () => {
    await renderScreen(<AccountScreen />);

    expect(screen.getByRole('button', { name: /Verify your email/ })).toBeOnTheScreen();
  });

  it('saves the new password after a required reauthentication', async () => {
    updatePassword.mockRejectedValueOnce({ code: 'auth/requires-recent-login' });
    await renderScreen(<AccountScreen />);
    await pressButton('Change password');
    await fillField('New password', 'a new password');
    await pressButton('Save password');

    await fillField('Your password', 'the old password');
    await pressButton('Save password');

    expect(await screen.findByText('Password saved.')).toBeOnTheScreen();
    expect(updatePassword).toHaveBeenNthCalledWith(2, expect.anything(), 'a new password');
  });
});

describe('DeleteAccountScreen', () => {
  async function confirmDeletion(deleteAccount = jest.fn(() => null)) {
    const operations = { listOnlyCoachTeams: () => [], deleteAccount };
    await renderScreen(<DeleteAccountScreen />, { operations });
    await pressButton('Continue');
    await fillField('Your password', 'correct horse');
    await pressButton('Delete my account');
    return deleteAccount;
  }

  it('deletes the account and signs out', async () => {
    const deleteAccount = await confirmDeletion();

    await waitFor(() => expect(signOut).toHaveBeenCalled());
    expect(deleteAccount).toHaveBeenCalled();
  });

  it('deletes nothing after a wrong password', async () => {
    reauthenticateWithCredential.mockRejectedValueOnce({ code: 'auth/invalid-credential' });

    const deleteAccount = await confirmDeletion();

    expect(await screen.findByText(/don't match/)).toBeOnTheScreen();
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  it('does not redeem a code again when the deletion is retried', async () => {
    const operations = {
      listOnlyCoachTeams: () => [],
      requestSignInCode: () => null,
      redeemSignInCode: jest.fn(() => ({ customToken: 'token' })),
      deleteAccount: jest.fn().mockRejectedValueOnce(new AppError('timeout', 'no response')),
    };
    await renderScreen(<DeleteAccountScreen />, { operations });
    await pressButton('Continue');
    await userEvent.press(screen.getByRole('tab', { name: 'Email code' }));
    await pressButton('Send code');
    await fillField('6-digit code', '012345');

    await pressButton('Delete my account');
    await pressButton('Retry');

    await waitFor(() => expect(signOut).toHaveBeenCalled());
    expect(operations.redeemSignInCode).toHaveBeenCalledTimes(1);
  });

  it('reports a failure on the screen that follows the removal of the profile', async () => {
    await confirmDeletion(jest.fn().mockRejectedValue(new AppError('timeout', 'no response')));
    await screen.findByRole('button', { name: 'Retry' });
    screen.unmount();

    await renderScreen(<WelcomeScreen />);

    expect(screen.getByText(/We couldn't finish deleting your account/)).toBeOnTheScreen();
  });

  it('blocks the only coach of a team', async () => {
    const listOnlyCoachTeams = () => [{ id: 'team-1', name: 'Hill Soccer', sport: 'soccer' }];

    await renderScreen(<DeleteAccountScreen />, { operations: { listOnlyCoachTeams } });

    expect(await screen.findByText(/only coach of Hill Soccer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});
