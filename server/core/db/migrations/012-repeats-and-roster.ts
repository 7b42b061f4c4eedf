import { sql, type Kysely } from 'kysely';
import { addIndex, mayReferTo, ownedBy, primaryKey, required, teamTable } from './columns';

export async function migrateRepeatsAndRoster(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('firstReplies')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('sealed', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(schema, 'firstReplies', 'userId');
  await addIndex(schema, 'firstReplies', 'createdAt');

  await schema.alterTable('teams').addColumn('deletedAt', 'text').execute();
  await schema.alterTable('invites').addColumn('revokedAt', 'text').execute();
  await schema.alterTable('signInLinks').addColumn('teamId', 'text', mayReferTo('teams')).execute();

  await schema
    .createTable('knownDevices')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('deviceHash', 'text', required)
    .addColumn('signedInAt', 'text', required)
    .addPrimaryKeyConstraint('knownDevices_key', ['userId', 'deviceHash'])
    .execute();

  await teamTable(schema, 'formerMembers')
    .addColumn('userId', 'text', ownedBy('users'))
    .addPrimaryKeyConstraint('formerMembers_key', ['teamId', 'userId'])
    .execute();
  await addIndex(schema, 'formerMembers', 'userId');
  await sql`
    insert into "formerMembers" ("teamId", "userId")
    select "teamId", "doneBy" from completions where "doneBy" is not null
    union select "teamId", "userId" from "stockAdjustments" where "userId" is not null
    except select "teamId", "userId" from memberships
  `.execute(db);
}
