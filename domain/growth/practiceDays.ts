import { addDays, startOfISOWeek, subDays, subWeeks } from 'date-fns';
import { range, sumBy } from 'es-toolkit';
import { formatCalendarDate, parseCalendarDate } from '../dates';
import type { PracticeDays, PracticeSummary } from '../documents/practiceSummary';

// Dates are YYYY-MM-DD in the player's calendar, so no function here depends on a UTC offset.

export const DAYS_PER_WEEK = 7;

export function mergeSummaries(summaries: PracticeSummary[]): PracticeDays {
  return Object.fromEntries(summaries.flatMap((summary) => Object.entries(summary.days)));
}

export function computeTotalMinutes(days: PracticeDays): number {
  return sumBy(Object.values(days), (day) => day.minutes);
}

/** Counts consecutive practice days that end today or yesterday. */
export function computeStreak(days: PracticeDays, today: string): number {
  const lastDay = subDays(parseCalendarDate(today), today in days ? 0 : 1);
  let dayCount = 0;
  while (formatCalendarDate(subDays(lastDay, dayCount)) in days) dayCount += 1;
  return dayCount;
}

export function findLastPracticeDate(days: PracticeDays): string | null {
  return Object.keys(days).sort().at(-1) ?? null;
}

/** Returns the Monday of date's ISO week. */
export function getWeekStart(date: string): string {
  return formatCalendarDate(startOfISOWeek(parseCalendarDate(date)));
}

/** The Mondays of the last weekCount ISO weeks, oldest first, ending with today's week. */
export function listWeekStarts(today: string, weekCount: number): string[] {
  const currentMonday = parseCalendarDate(getWeekStart(today));
  return range(weekCount).map((index) =>
    formatCalendarDate(subWeeks(currentMonday, weekCount - 1 - index)),
  );
}

export function listWeekDates(weekStart: string): string[] {
  const monday = parseCalendarDate(weekStart);
  return range(DAYS_PER_WEEK).map((index) => formatCalendarDate(addDays(monday, index)));
}

export function countPracticeDays(days: PracticeDays, weekStart: string): number {
  return listWeekDates(weekStart).filter((date) => date in days).length;
}

/** The mean of practice days over weekStarts, without the weeks before the first practice. */
export function computeWeeklyAverage(days: PracticeDays, weekStarts: string[]): number {
  const [firstDate] = Object.keys(days).sort();
  const countedWeekStarts = firstDate
    ? weekStarts.filter((weekStart) => weekStart >= getWeekStart(firstDate))
    : [];
  const dayCount = sumBy(countedWeekStarts, (weekStart) => countPracticeDays(days, weekStart));
  return dayCount / Math.max(countedWeekStarts.length, 1);
}
