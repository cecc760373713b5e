import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';

/** Formats date as YYYY-MM-DD in the device's time zone. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a YYYY-MM-DD date. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** "Jan 8" */
export function formatMonthDay(date: Date | number): string {
  return format(date, 'MMM d');
}

/** "Today", "Yesterday", "Jan 8" or "Jan 8, 2025". */
export function formatRelativeDay(date: Date, now: Date = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return isSameYear(date, now) ? formatMonthDay(date) : format(date, 'MMM d, yyyy');
}

export function formatPracticeDate(calendarDate: string, now: Date = new Date()): string {
  return formatRelativeDay(parseCalendarDate(calendarDate), now);
}

export function formatTimeOfDay(timestampMs: number): string {
  return format(timestampMs, 'h:mm a');
}

/** The time of day for today's timestamps, and the day for older ones. */
export function formatTimestamp(timestampMs: number, now: Date = new Date()): string {
  const isToday = differenceInCalendarDays(now, timestampMs) === 0;
  return isToday ? formatTimeOfDay(timestampMs) : formatRelativeDay(new Date(timestampMs), now);
}

/** Formats a playback position as m:ss, rounding down. */
export function formatPlaybackTime(timeSec: number): string {
  const wholeSeconds = Math.floor(timeSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
