import type { Kysely } from 'kysely';

export async function migrateRepeatsAndRoster(_db: Kysely<unknown>): Promise<void> {}
