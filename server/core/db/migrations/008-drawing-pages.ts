import type { Kysely } from 'kysely';

export async function migrateDrawingPages(_db: Kysely<unknown>): Promise<void> {}
