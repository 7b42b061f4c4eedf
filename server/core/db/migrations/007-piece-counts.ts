import type { Kysely } from 'kysely';

export async function migratePieceCounts(_db: Kysely<unknown>): Promise<void> {}
