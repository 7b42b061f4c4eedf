import { sql, type Compilable, type Expression, type SqlBool } from 'kysely';
import { precompiled } from './precompiled';
import type { Db, Tables } from './tables';

/** A whole team's records, or only those of them that have these ids. */
export interface Scope {
  teamId: string;
  ids?: readonly string[];
}

export type TeamOwnedTable = {
  [Table in keyof Tables]: Tables[Table] extends { id: string; teamId: string | null } ? Table : never;
}[keyof Tables];

/** The condition for a scope's rows. In a join, give `idColumn` with its table. */
export function inScope({ teamId, ids }: Scope, idColumn = 'id'): Expression<SqlBool> {
  const teamColumn = sql.ref(idColumn.replace(/\w+$/, 'teamId'));
  if (!ids) return sql<SqlBool>`${teamColumn} = ${teamId}`;
  // The `|| ''` keeps SQLite off the team's index, with which it would walk the whole team to find one row.
  return sql<SqlBool>`${sql.ref(idColumn)} in (${sql.join(ids)}) and ${teamColumn} || '' = ${teamId}`;
}

/** The condition for one row of this team's. */
export const ownRow = (
  { teamId }: Pick<Scope, 'teamId'>,
  id: string,
  idColumn?: string,
): Expression<SqlBool> => inScope({ teamId, ids: [id] }, idColumn);

/** A query for any scope, precompiled for a scope of one id, which is what each mark reads. */
export function scopedQuery<Row>(
  build: (db: Db, scope: Scope) => Compilable<Row> & { execute: () => Promise<Row[]> },
): (db: Db, scope: Scope) => Promise<Row[]> {
  const forOne = precompiled((db, { teamId, id }: { teamId: string; id: string }) =>
    build(db, { teamId, ids: [id] }),
  );
  return (db, scope) => {
    const id = scope.ids?.length === 1 && scope.ids[0];
    return id ? forOne(db, { teamId: scope.teamId, id }) : build(db, scope).execute();
  };
}

/** Whether an id in a request is one of this team's. An empty one passes. */
export async function belongsToTeam(
  team: { db: Db; teamId: string },
  table: TeamOwnedTable,
  id: string | null | undefined,
): Promise<boolean> {
  return (
    !id || Boolean(await team.db.selectFrom(table).select('id').where(ownRow(team, id)).executeTakeFirst())
  );
}
