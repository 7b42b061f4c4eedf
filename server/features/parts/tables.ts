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
      /** The vendor's own number, where a BOM gives one beside the team's. */
      vendorNumber: string | null;
      /** The `CadField`s that were edited in the app, which a sync leaves alone. */
      editedFields: Generated<string>;
      /** The times that it was out of CAD, as `{from, to}`, for the burndown. */
      absences: Generated<string>;
      createdAt: string;
    };
    steps: ColumnsOf<typeof storedStepSchema> & {
      teamId: string;
      createdAt: string;
      /** A step taken off its part keeps its row and history. */
      removedAt: string | null;
      /** Taken off by a change to or from COTS, and put back when that is reversed. */
      shelved: Generated<Flag>;
      /** The times that it was shelved and then put back, as `{from, to}`, for the burndown. */
      absences: Generated<string>;
      /** The latest remake, and the `undoCount` that it found. */
      remadeInRound: number | null;
      remadeAt: string | null;
      remadeBy: string | null;
    };
  }
}
