import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

type Values = Record<string, string | number | null>;

/**
 * For the few queries that run thousands of times a second, where building the SQL costs more than running
 * it. `build` runs once per database with stand-ins, so it may only hand its values to the query as they are.
 */
export function precompiled<Input extends Values, Row>(
  build: (db: Db, values: Input) => Compilable<Row>,
): (db: Db, values: Input) => Promise<Row[]> {
  const queries = new WeakMap<object, CompiledQuery<Row>>();
  const standIns = new Proxy({} as Input, { get: (_, name: string) => new StandIn(name) });

  return async (db, values) => {
    const { adapter } = db.getExecutor();
    const query = queries.get(adapter) ?? build(db, standIns).compile();
    queries.set(adapter, query);
    const parameters = query.parameters.map((value) =>
      value instanceof StandIn ? values[value.name] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

class StandIn {
  constructor(readonly name: string) {}
}
