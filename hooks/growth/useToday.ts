import { formatCalendarDate } from '@clubform/domain/dates';
import { useSyncExternalStore } from 'react';

const CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The local date as YYYY-MM-DD. A tab stays mounted past midnight, so this follows the clock. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => formatCalendarDate(new Date()));
}
