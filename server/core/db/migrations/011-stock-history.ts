import type { Kysely } from 'kysely';

export async function migrateStockHistory(_db: Kysely<unknown>): Promise<void> {}
