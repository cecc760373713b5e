import { z } from 'zod';

/** A–Z and 2–9 without the look-alikes O, 0, I and 1. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;

/** Tolerates lower case, spaces, hyphens and full-width characters. */
function normalizeInviteCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** Splits a code into two groups of four: "K7MQ 4XPA". */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`.trim();
}

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .length(INVITE_CODE_LENGTH, `Enter all ${INVITE_CODE_LENGTH} characters of the code.`);

/** null means that the code does not expire. */
export const inviteLifetimeDaysSchema = z.literal([1, 7, 30]).nullable();
export type InviteLifetimeDays = z.infer<typeof inviteLifetimeDaysSchema>;

export function isInviteExpired(expiresAtMs: number | null, nowMs: number = Date.now()): boolean {
  return expiresAtMs !== null && expiresAtMs <= nowMs;
}

export function buildInviteMessage(teamName: string, code: string): string {
  return `Join ${teamName} on Clubform. Invite code: ${formatInviteCode(code)}`;
}

/** The code in typed text, a pasted code or a pasted buildInviteMessage. */
export function extractInviteCode(text: string): string {
  return normalizeInviteCode(text.slice(text.lastIndexOf(':') + 1)).slice(0, INVITE_CODE_LENGTH);
}
