import type { Kysely } from 'kysely';
import type { AuthTables } from '../auth/tables';
import type { CadTables } from '../cad/tables';
import type { InventoryTables } from '../inventory/tables';
import type { NotificationTables } from '../notifications/tables';
import type { PartTables } from '../parts/tables';
import type { TeamTables } from '../teams/tables';

/**
 * Only types that SQLite and PostgreSQL read back alike are used: times are ISO 8601 text in UTC,
 * flags are 0 or 1, and lists are JSON text.
 */
export interface Tables
  extends AuthTables, TeamTables, PartTables, CadTables, InventoryTables, NotificationTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
