import { formatCalendarDate } from '@clubform/domain/dates';
import { subDays, subMinutes } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';

export function getPastDate(dayCount: number): string {
  return formatCalendarDate(subDays(new Date(), dayCount));
}

export function getPastTimestamp(dayCount: number, minuteCount: number = 0): Timestamp {
  return Timestamp.fromDate(subMinutes(subDays(new Date(), dayCount), minuteCount));
}
