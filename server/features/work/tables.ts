import type { PastMark } from '@/domain/writes/steps';

declare module '@/server/core/db/tables' {
  interface Tables {
    /** Each time that a step has stood done. */
    completions: PastMark & {
      stepId: string;
      teamId: string;
      machineId: string | null;
      /** Set where a lower quantity finished the step, later than its last piece was made. */
      standsFrom: string | null;
    };
  }
}
