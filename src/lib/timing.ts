import type { SyncPorts } from '../sync/ports';

export const deviceTiming: Pick<SyncPorts, 'now' | 'random' | 'schedule'> = {
  now: () => Date.now(),
  random: Math.random,
  schedule(task, delayMs) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
