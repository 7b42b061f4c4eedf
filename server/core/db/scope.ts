import { sql, type Expression, type SqlBool } from 'kysely';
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
