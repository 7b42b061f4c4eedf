import { Migrator, type Migration } from 'kysely';
import { createAccounts } from './migrations/001-accounts';
import { createTeams } from './migrations/002-teams';
import { createParts } from './migrations/003-parts';
import { createCad } from './migrations/004-cad';
import { createInventory } from './migrations/005-inventory';
import { storeRefusalCauses } from './migrations/006-refusal-causes';
import { migratePieceCounts } from './migrations/007-piece-counts';
import { migrateDrawingPages } from './migrations/008-drawing-pages';
import { migrateBomPreviews } from './migrations/009-bom-previews';
import { migratePartRemoval } from './migrations/010-part-removal';
import { migrateStockHistory } from './migrations/011-stock-history';
import { migrateRepeatsAndRoster } from './migrations/012-repeats-and-roster';
import { migrateRestores } from './migrations/013-restores';
import { migrateStepAbsences } from './migrations/016-step-absences';
import { migrateRemakesAndQuotes } from './migrations/018-remakes-and-quotes';
import { migrateLinkMakers } from './migrations/019-link-makers';
import { migrateDrawingVersions } from './migrations/020-drawing-versions';
import type { Db } from './tables';

/** A released migration never changes: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': { up: (db) => createAccounts(db.schema) },
  '002-teams': { up: (db) => createTeams(db.schema) },
  '003-parts': { up: (db) => createParts(db.schema) },
  '004-cad': { up: (db) => createCad(db.schema) },
  '005-inventory': { up: (db) => createInventory(db.schema) },
  '006-refusal-causes': { up: storeRefusalCauses },
  '007-piece-counts': { up: migratePieceCounts },
  '008-drawing-pages': { up: migrateDrawingPages },
  '009-bom-previews': { up: migrateBomPreviews },
  '010-part-removal': { up: migratePartRemoval },
  '011-stock-history': { up: migrateStockHistory },
  '012-repeats-and-roster': { up: migrateRepeatsAndRoster },
  '013-restores': { up: migrateRestores },
  '016-step-absences': { up: migrateStepAbsences },
  '018-remakes-and-quotes': { up: migrateRemakesAndQuotes },
  '019-link-makers': { up: migrateLinkMakers },
  '020-drawing-versions': { up: migrateDrawingVersions },
};

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

const migratorOf = (db: Db): Migrator =>
  new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });

/** How many of this release's migrations the database has had. */
export const countMigrations = async (db: Db): Promise<number> =>
  (await migratorOf(db).getMigrations()).filter(({ executedAt }) => executedAt).length;

/** All or nothing, and once however many processes start together. Stops after `upTo` where it is given. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const migrator = migratorOf(db);
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error('It was last used by a newer Robot Parts. Nothing was changed: install that version.');
  }
  if (error) throw error;
}
