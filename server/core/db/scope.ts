import { sql, type Expression, type SqlBool } from 'kysely';

/** A whole team's records, or only some of them. The ids must be known to be that team's. */
export interface Scope {
  teamId: string;
  ids?: readonly string[];
}

/** One condition or the other: given both, SQLite walks the whole team to find one row. */
export function inScope({ teamId, ids }: Scope, idColumn = 'id'): Expression<SqlBool> {
  return ids
    ? sql<SqlBool>`${sql.ref(idColumn)} in (${sql.join(ids)})`
    : sql<SqlBool>`${sql.ref('teamId')} = ${teamId}`;
}
