import { create } from 'zustand';
import type { TeamState } from '../sync/teamSync';

export type TeamQueue = Pick<TeamState, 'waiting' | 'notices' | 'stuck' | 'serverFull'>;

/** A mirror of every team's queue, by team id. The queue itself lives in storage. */
export const useQueues = create<Record<string, TeamQueue>>(() => ({}));

const counterOf =
  (kind: 'waiting' | 'notices') =>
  (queues: Record<string, TeamQueue>): number =>
    Object.values(queues).reduce((count, queue) => count + queue[kind].length, 0);

export const countWaiting = counterOf('waiting');
export const countNotices = counterOf('notices');
