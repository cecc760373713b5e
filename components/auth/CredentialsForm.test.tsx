import { AppError } from '@clubform/domain/errors';
import { SIGN_IN_TIMEOUT_MS } from '@clubform/domain/limits';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { BackHandler, Platform } from 'react-native';
import { useAccountStore } from '@/stores/accountStore';
import { pressButton } from '@/tests/support/pressButton';
import { renderScreen } from '@/tests/support/renderScreen';
import { CredentialsForm } from './CredentialsForm';
import { RESEND_DELAY_SEC } from './ResendCodeButton';

jest.mock('firebase/auth', () => ({
  createUserWithEmailAndPassword: jest.fn(async () => {}),
  signInWithCustomToken: jest.fn(async () => {}),
  signInWithEmailAndPassword: jest.fn(async () => {}),
}));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const EMAIL = 'maya@school.example';
const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function fillPasswordForm({ mode = 'signIn', password = 'correct horse', ...options } = {}) {
  const result = await renderScreen(<CredentialsForm mode={mode} />, options);
  fireEvent.changeText(screen.getByLabelText('Email'), ' Maya@School.Example ');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  return result;
}

describe('with a password', () => {
  it('signs in with the normalized address', async () => {
    const { services } = await fillPasswordForm();

    await pressButton('Sign in');

    expect(signInWithEmailAndPassword).toHaveBeenCalledWith(services.auth, EMAIL, 'correct horse');
  });

  it('shows a refusal and keeps the input', async () => {
    signInWithEmailAndPassword.mockRejectedValueOnce({ code: 'auth/invalid-credential' });
    await fillPasswordForm();

    await pressButton('Sign in');

    expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  it('stays busy until SIGN_IN_TIMEOUT_MS', async () => {
    signInWithEmailAndPassword.mockReturnValueOnce(new Promise(() => {}));
    await fillPasswordForm();
    await pressButton('Sign in');

    await advanceTime(SIGN_IN_TIMEOUT_MS - 1000);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  });

  it('offers a retry after SIGN_IN_TIMEOUT_MS', async () => {
    signInWithEmailAndPassword.mockReturnValueOnce(new Promise(() => {}));
    await fillPasswordForm();
    await pressButton('Sign in');

    await advanceTime(SIGN_IN_TIMEOUT_MS + 100);
    expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
    await pressButton('Retry');

    expect(signInWithEmailAndPassword).toHaveBeenCalledTimes(2);
  });

  it('says so when offline', async () => {
    await fillPasswordForm({ isOnline: false });

    await pressButton('Sign in');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });

  it('refuses a short password at sign-up', async () => {
    await fillPasswordForm({ mode: 'signUp', password: 'short' });

    await pressButton('Create account');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(createUserWithEmailAndPassword).not.toHaveBeenCalled();
  });
});

describe('with an email code', () => {
  async function requestCode(redeemSignInCode = () => ({ customToken: 'token' })) {
    const operations = { requestSignInCode: () => null, redeemSignInCode };
    const { services } = await fillPasswordForm({ operations, password: '' });
    await user.press(screen.getByRole('tab', { name: 'Email code' }));
    await pressButton('Send code');
    return { services, codeField: await screen.findByLabelText('6-digit code') };
  }

  it('signs in when a pasted sentence contains the code', async () => {
    Clipboard.getStringAsync.mockResolvedValue('Your Clubform code is 012345.');
    const { services } = await requestCode();

    await pressButton('Paste');

    await waitFor(() => expect(signInWithCustomToken).toHaveBeenCalled());
    expect(services.callOperation).toHaveBeenLastCalledWith('redeemSignInCode', {
      email: EMAIL,
      code: '012345',
    });
  });

  it('keeps the typed digits when the clipboard is empty', async () => {
    Clipboard.getStringAsync.mockResolvedValue('');
    const { codeField } = await requestCode();
    fireEvent.changeText(codeField, '012');

    await pressButton('Paste');

    expect(codeField).toHaveDisplayValue('012');
  });

  it("returns to the email field on Android's back button", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await requestCode();
    platform.restore();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  it('marks the field for one-time code autofill', async () => {
    const { codeField } = await requestCode();

    expect(codeField).toHaveProp('autoComplete', expect.stringMatching(/one-time-code|sms-otp/));
  });

  it('shows a refused code', async () => {
    const { codeField } = await requestCode(() =>
      Promise.reject(new AppError('sign_in_code_invalid', 'code is incorrect')),
    );

    fireEvent.changeText(codeField, '000000');

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  });

  it('records that the password was invalidated', async () => {
    const { codeField } = await requestCode(() => ({ wasPasswordInvalidated: true }));

    fireEvent.changeText(codeField, '012345');

    await waitFor(() => expect(useAccountStore.getState().wasPasswordInvalidated).toBe(true));
  });

  it('allows one resend per RESEND_DELAY_SEC', async () => {
    await requestCode();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(RESEND_DELAY_SEC * 1000);
    await pressButton('Send a new code');

    expect(await screen.findByText(`Send a new code in ${RESEND_DELAY_SEC} s`)).toBeOnTheScreen();
  });
});
