import { useEffect, useState } from 'react';

/** The device's time, advancing each second until `until` has passed. */
export function useNow(until: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (now > until) return;
    // Tick as the countdown's second turns over, so that it ends on time.
    const timer = setTimeout(() => setNow(Date.now()), (Math.max(0, until - Date.now()) % 1000) + 1);
    return () => clearTimeout(timer);
  }, [now, until]);
  return now;
}
