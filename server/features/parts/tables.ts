import type { Generated } from 'kysely';
import type { Classification } from '@/domain/parts/parts';
import type { ColumnsOf } from '@/server/core/db/records';
import type { Flag } from '@/server/core/db/tables';
import { storedPartSchema, storedStepSchema } from './load';

declare module '@/server/core/db/tables' {
  interface Tables {
    parts: ColumnsOf<typeof storedPartSchema> & {
      teamId: string;
      partNumberKey: string;
      cadName: string | null;
      cadClassification: Classification | null;
      /** The `CadField`s that were edited in the app, which a sync leaves alone. */
      editedFields: Generated<string>;
      createdAt: string;
    };
    steps: ColumnsOf<typeof storedStepSchema> & {
      teamId: string;
      createdAt: string;
      /** A step taken off its part keeps its row and history. */
      removedAt: string | null;
      /** Taken off by a change to or from COTS, and put back when that is reversed. */
      shelved: Generated<Flag>;
    };
    /** Every mark, undone or not. `round` is the step's `undoCount` when it was made. */
    completions: {
      stepId: string;
      round: number;
      id: string;
      teamId: string;
      machineId: string | null;
      doneBy: string | null;
      doneAt: string;
      undoId: string | null;
      undoneBy: string | null;
      undoneAt: string | null;
    };
  }
}
