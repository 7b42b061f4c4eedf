import type { Kysely } from 'kysely';

export async function migrateBomPreviews(_db: Kysely<unknown>): Promise<void> {}
