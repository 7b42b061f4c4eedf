import type { Kysely } from 'kysely';
import type { AuthTables } from '@/server/features/auth/tables';
import type { CadTables } from '@/server/features/cad/tables';
import type { InventoryTables } from '@/server/features/inventory/tables';
import type { NotificationTables } from '@/server/features/notifications/tables';
import type { PartTables } from '@/server/features/parts/tables';
import type { TeamTables } from '@/server/features/teams/tables';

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
