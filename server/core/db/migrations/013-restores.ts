import type { Kysely } from 'kysely';

export async function migrateRestores(_db: Kysely<unknown>): Promise<void> {}
