import { expect, it } from 'vitest';
import {
  buildInviteMessage,
  extractInviteCode,
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  inviteCodeSchema,
} from './inviteCode';

it.each(['k7mq4xpa', ' K7MQ 4XPA\n', 'k7mq-4xpa', 'K7MQ–4XPA', 'Ｋ７ＭＱ　４ＸＰＡ'])(
  'normalizes the pasted code %j',
  (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('K7MQ4XPA');
  },
);

it.each(['', 'K7MQ4XP', 'K7MQ4XPAB', '../teams'])('rejects %j', (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});

it('uses A–Z and 2–9 without the look-alikes O and I', () => {
  expect(INVITE_CODE_ALPHABET).toMatch(/^[A-HJ-NP-Z2-9]{32}$/);
});

it('formats a code as two groups of four', () => {
  expect(formatInviteCode('K7MQ4XPA')).toBe('K7MQ 4XPA');
});

it('extracts the code from a pasted invitation', () => {
  expect(extractInviteCode(buildInviteMessage('U15: Northside', 'K7MQ4XPA'))).toBe('K7MQ4XPA');
});
