import type { Kysely } from 'kysely';
import { mayReferTo } from './columns';

export async function migrateLinkMakers({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('signInLinks').addColumn('madeBy', 'text', mayReferTo('users')).execute();
}
