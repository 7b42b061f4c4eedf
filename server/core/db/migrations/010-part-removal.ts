import type { Kysely } from 'kysely';

export async function migratePartRemoval(_db: Kysely<unknown>): Promise<void> {}
