import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 100;

/** The current time, refreshed ten times a second until `untilMs` has passed. */
export function useNowMs(untilMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isTicking = nowMs < untilMs;

  useEffect(() => {
    if (!isTicking) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTicking]);

  return nowMs;
}
