import { afterEach, describe, expect, it, vi } from 'vitest';
import { formatCalendarDate } from '../dates';
import {
  computeStreak,
  computeTotalMinutes,
  computeWeeklyAverage,
  countPracticeDays,
  getWeekStart,
  listWeekDates,
  listWeekStarts,
} from './practiceDays';

function createDays(...dates) {
  return Object.fromEntries(dates.map((date) => [date, { minutes: 30, videos: [] }]));
}

afterEach(() => vi.unstubAllEnvs());

describe('computeStreak', () => {
  it.each([
    ['counts days that end today', ['2027-01-08', '2027-01-09', '2027-01-10'], 3],
    ['counts days that end yesterday', ['2027-01-08', '2027-01-09'], 2],
    ['is 0 when the last practice was two days ago', ['2027-01-07', '2027-01-08'], 0],
    ['stops at a missed day', ['2027-01-07', '2027-01-09', '2027-01-10'], 2],
    ['is 0 without practice', [], 0],
  ])('%s', (_name, dates, expected) => {
    expect(computeStreak(createDays(...dates), '2027-01-10')).toBe(expected);
  });

  it('continues across New Year', () => {
    expect(computeStreak(createDays('2026-12-31', '2027-01-01'), '2027-01-01')).toBe(2);
  });

  it.each([
    ['America/Los_Angeles', ['2026-03-07', '2026-03-08', '2026-03-09']],
    ['America/Los_Angeles', ['2026-10-31', '2026-11-01', '2026-11-02']],
    // Chile's clocks skip midnight.
    ['America/Santiago', ['2026-09-05', '2026-09-06', '2026-09-07']],
  ])('continues across the daylight-saving change in %s on %j', (timeZone, dates) => {
    vi.stubEnv('TZ', timeZone);

    expect(computeStreak(createDays(...dates), dates[2])).toBe(3);
  });
});

it('sums the minutes of every day', () => {
  expect(computeTotalMinutes(createDays('2017-01-01', '2027-01-01'))).toBe(60);
});

describe('ISO weeks', () => {
  it('counts both sides of New Year in week 53', () => {
    const days = createDays('2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04');

    expect(countPracticeDays(days, '2026-12-28')).toBe(2);
  });

  it('lists week 53 between week 52 and week 1', () => {
    expect(listWeekStarts('2027-01-10', 3)).toEqual(['2026-12-21', '2026-12-28', '2027-01-04']);
  });

  it('has seven distinct dates in a week with a daylight-saving change', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    expect(new Set(listWeekDates('2026-10-26')).size).toBe(7);
  });

  it.each([
    ['late Sunday evening in UTC−8', 'America/Los_Angeles', '2027-01-11T07:30Z', '2027-01-04'],
    ['early Monday morning in UTC+9', 'Asia/Tokyo', '2027-01-10T15:30Z', '2027-01-11'],
  ])('puts %s in the local week', (_name, timeZone, instant, expected) => {
    vi.stubEnv('TZ', timeZone);

    expect(getWeekStart(formatCalendarDate(new Date(instant)))).toBe(expected);
  });
});

describe('computeWeeklyAverage', () => {
  it.each([
    ['leaves out the weeks before the first practice', ['2027-01-05', '2027-01-09'], 2],
    ['counts an empty week after the first practice', ['2026-12-30'], 0.5],
    ['counts every week when practice began earlier', ['2026-01-05', '2027-01-05'], 0.25],
    ['is 0 without practice', [], 0],
  ])('%s', (_name, dates, expectedAverage) => {
    const weekStarts = listWeekStarts('2027-01-10', 4);

    expect(computeWeeklyAverage(createDays(...dates), weekStarts)).toBe(expectedAverage);
  });
});
