import type { Expression } from 'kysely';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/domain/api/changes';
import { groupBy } from '@/domain/common/collections';
import type { RecordSource, SourcesByTable } from './changes/changeTracker';
import type { TeamTransaction } from './changes/teamTransaction';
import type { AnyWriteHandler } from './changes/writeHandler';
import type { Context } from './context';
import type { Scope } from './db/scope';
import type { Db } from './db/tables';
import type { Routes } from './http/routes';

/** What a feature can tell the others inside a transaction, with its details. Features add their own. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled in by declaration merging
export interface TeamEvents {}

type Listener<Name extends keyof TeamEvents> = (
  tx: TeamTransaction,
  details: TeamEvents[Name],
) => Promise<void>;

interface SyncedCollection<Name extends CollectionName> {
  /** What it returns goes to devices as it is, so it selects only its schema's fields. */
  load: (db: Db, scope: Scope) => Promise<RecordOf<Name>[]>;
  /** The tables that its records are made from, the first with a row for each. A write to any sends the record again. */
  madeFrom: [RecordSource & { recordId: string }, ...RecordSource[]];
  /** Finds the robot of a row of the first table, for records that a new device can do without at first. */
  robotId?: Expression<string>;
  /** A column of the first table, where the order of a whole copy matters. */
  orderBy?: string;
}
type SyncedCollections = { [Name in CollectionName]: SyncedCollection<Name> };

/** All that core knows of a feature. */
export interface Feature {
  routes: (routes: Routes, context: Context) => void;
  collections?: Partial<SyncedCollections>;
  writes?: AnyWriteHandler[];
  on?: { [Name in keyof TeamEvents]?: Listener<Name> };
}

/** What the features bring, gathered for looking up. */
export class Features {
  readonly collections: SyncedCollections;
  readonly sourcesByTable: SourcesByTable;
  readonly writeHandlers: Map<string, AnyWriteHandler>;

  constructor(readonly all: readonly Feature[]) {
    this.collections = Object.assign({}, ...all.map(({ collections }) => collections));
    this.sourcesByTable = groupBy(
      COLLECTION_NAMES.flatMap((collection) =>
        this.collections[collection].madeFrom.map((source) => ({ ...source, collection })),
      ),
      ({ table }) => table,
    );
    this.writeHandlers = new Map(
      all.flatMap(({ writes = [] }) => writes).map((handler) => [handler.kind.type, handler]),
    );
  }

  async emit<Name extends keyof TeamEvents>(
    tx: TeamTransaction,
    name: Name,
    details: TeamEvents[Name],
  ): Promise<void> {
    for (const { on } of this.all) await (on?.[name] as Listener<Name> | undefined)?.(tx, details);
  }
}
