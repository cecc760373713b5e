import { addDays } from 'date-fns';
import { expect, it } from 'vitest';
import { formatCalendarDate } from '../dates';
import { practiceEntrySchema } from './practiceLog';

function parseEntry(fields) {
  return practiceEntrySchema.safeParse({
    practiced_on: '2026-01-05',
    minutes: '30',
    note: '',
    ...fields,
  });
}

it.each([
  ['1', 1],
  ['600', 600],
  [' 90 ', 90],
  ['９０', 90],
  ['045', 45],
])('reads minutes %j as %i', (minutes, expected) => {
  expect(parseEntry({ minutes }).data.minutes).toBe(expected);
});

it.each(['', '0', '601', '-5', '1.5', '1e2', '1h'])('names the range for minutes %j', (minutes) => {
  expect(parseEntry({ minutes }).error.issues[0].message).toBe(
    'Enter whole minutes from 1 to 600.',
  );
});

it('rejects tomorrow', () => {
  expect(parseEntry({ practiced_on: formatCalendarDate(addDays(new Date(), 1)) }).success).toBe(
    false,
  );
});

it('stores a blank note as null', () => {
  expect(parseEntry({ note: ' \n' }).data.note).toBeNull();
});
