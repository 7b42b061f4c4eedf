import {
  sql,
  type ColumnNode,
  type Expression,
  type KyselyPlugin,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  type QueryResult,
  type ReferenceNode,
  type RootOperationNode,
  type TableNode,
  type UnknownRow,
  type UpdateQueryNode,
} from 'kysely';
import type { CollectionName } from '@/domain/api/changes';
import type { Tables } from '../db/tables';

/** A table that a synced record is made from. */
export type RecordSource = {
  [Table in keyof Tables]: {
    table: Table;
    /** The column that holds the record's id, or SQL that finds it and may give null. */
    recordId: (keyof Tables[Table] & string) | Expression<string | null>;
    /** An update counts only when it sets this column. Any update counts where it is left out. */
    onlySetting?: keyof Tables[Table] & string;
  };
}[keyof Tables];

export type SourcesByTable = ReadonlyMap<string, (RecordSource & { collection: CollectionName })[]>;

const ALIAS_PREFIX = 'changed:';

/**
 * Learns which synced records a transaction changes, by making each insert, update and delete return their
 * ids. It can't see raw SQL or a foreign key's cascade, so change synced rows with queries of their own.
 */
export class ChangeTracker implements KyselyPlugin {
  private readonly changed = new Map<string, Set<string>>();

  constructor(private readonly sourcesByTable: SourcesByTable) {}

  get changedIds(): Partial<Record<CollectionName, string[]>> {
    return Object.fromEntries([...this.changed].map(([collection, ids]) => [collection, [...ids]]));
  }

  transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    if (node.kind !== 'InsertQueryNode' && node.kind !== 'UpdateQueryNode' && node.kind !== 'DeleteQueryNode')
      return node;
    const target =
      node.kind === 'InsertQueryNode'
        ? node.into
        : node.kind === 'UpdateQueryNode'
          ? node.table
          : node.from.froms[0];
    const sources = this.sourcesByTable.get((target as TableNode).table.identifier.name) ?? [];

    const added = sources
      .filter(
        ({ onlySetting }) => !onlySetting || node.kind !== 'UpdateQueryNode' || setsColumn(node, onlySetting),
      )
      .map(({ collection, recordId }) => ({
        kind: 'SelectionNode' as const,
        selection: sql`${typeof recordId === 'string' ? sql.ref(recordId) : recordId}`
          .as(ALIAS_PREFIX + collection)
          .toOperationNode(),
      }));
    if (added.length === 0) return node;
    return {
      ...node,
      returning: { kind: 'ReturningNode', selections: [...(node.returning?.selections ?? []), ...added] },
    };
  }

  async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    for (const alias of Object.keys(result.rows[0] ?? {}).filter((key) => key.startsWith(ALIAS_PREFIX))) {
      const collection = alias.slice(ALIAS_PREFIX.length);
      const ids = this.changed.get(collection) ?? new Set();
      for (const row of result.rows) {
        if (row[alias]) this.changed.set(collection, ids.add(String(row[alias])));
        delete row[alias];
      }
    }
    return result;
  }
}

function setsColumn({ updates = [] }: UpdateQueryNode, name: string): boolean {
  return updates.some(({ column }) => {
    // `set(column, value)` wraps the column in a reference, and `set({ column: value })` doesn't.
    const named = column.kind === 'ReferenceNode' ? (column as ReferenceNode).column : column;
    return (named as ColumnNode).column.name === name;
  });
}
