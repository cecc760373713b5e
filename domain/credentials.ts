import { z } from 'zod';
import { MIN_PASSWORD_LENGTH } from './limits';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

// RFC 5321 limits a forward path to 254 characters.
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email like you@school.org.';

/** Tolerates upper case, surrounding spaces and full-width characters. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email.')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const existingPasswordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

/** Keeps the first SIGN_IN_CODE_LENGTH digits of typed or pasted text. */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeSignInCode)
  .length(SIGN_IN_CODE_LENGTH, `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`);
