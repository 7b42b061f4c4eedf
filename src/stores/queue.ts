import { create } from 'zustand';
import type { TeamState } from '../sync/teamSync';

export type TeamQueue = Pick<TeamState, 'waiting' | 'notices' | 'stuck'>;

/** A mirror of every team's queue, by team id. The queue itself lives in storage. */
export const useQueues = create<Record<string, TeamQueue>>(() => ({}));

export const countQueued = (queues: Record<string, TeamQueue>, kind: 'waiting' | 'notices'): number =>
  Object.values(queues).reduce((count, queue) => count + queue[kind].length, 0);
