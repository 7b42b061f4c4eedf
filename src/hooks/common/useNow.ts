import { useEffect, useState } from 'react';

/** The device's time, advancing every `tickMs` until `until` has passed. */
export function useNow(until: number, tickMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (now > until) return;
    // Ticks are counted back from the end, so that the last one is on time.
    const timer = setTimeout(() => setNow(Date.now()), (Math.max(0, until - Date.now()) % tickMs) + 1);
    return () => clearTimeout(timer);
  }, [now, until, tickMs]);
  return now;
}
