import { useEffect, useState } from 'react';

interface Countdown {
  remainingSec: number;
  restart(): void;
}

/** Counts toward a deadline, because timers stop while the user is in their mail app. */
export function useCountdown(durationSec: number): Countdown {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSec = Math.max(0, Math.floor((nowMs - startMs) / 1000));
  const remainingSec = Math.max(0, durationSec - elapsedSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSec, restart: () => setStartMs(Date.now()) };
}
