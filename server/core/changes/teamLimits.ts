import type {
  KyselyPlugin,
  PluginTransformQueryArgs,
  PluginTransformResultArgs,
  QueryResult,
  RootOperationNode,
  UnknownRow,
} from 'kysely';
import type { Db } from '../db/tables';
import { tooLarge } from '../http/refusal';

const DELETE_A_ROBOT = 'Delete an old robot to make room.';
const REMOVE_SOME = 'Remove some to make room.';

/** The most rows that a team can have in each table. None that an offline write adds to is here: a tap always has room. */
export const TEAM_LIMITS = {
  robots: { most: 200, of: 'robots', advice: DELETE_A_ROBOT },
  subsystems: { most: 20_000, of: 'subsystems', advice: DELETE_A_ROBOT },
  parts: { most: 100_000, of: 'parts', advice: DELETE_A_ROBOT },
  steps: { most: 500_000, of: 'steps', advice: DELETE_A_ROBOT },
  cadLinks: { most: 2000, of: 'CAD links', advice: REMOVE_SOME },
  catalogItems: { most: 100_000, of: 'catalog rows', advice: REMOVE_SOME },
  inventoryItems: { most: 100_000, of: 'inventory items', advice: REMOVE_SOME },
  bins: { most: 5000, of: 'bins', advice: REMOVE_SOME },
  memberships: { most: 5000, of: 'people', advice: REMOVE_SOME },
  machines: { most: 2000, of: 'machines', advice: 'Deleted ones count, so rename one instead.' },
  invites: { most: 50_000, of: 'invites', advice: 'Used ones count, so share the join code instead.' },
} as const;

type LimitedTable = keyof typeof TEAM_LIMITS;

/** Learns which tables a transaction adds to, so that no way of adding a record can forget its limit. */
export class GrowthTracker implements KyselyPlugin {
  private readonly grown = new Set<LimitedTable>();

  transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    const table = node.kind === 'InsertQueryNode' && node.into?.table.identifier.name;
    if (table && table in TEAM_LIMITS) this.grown.add(table as LimitedTable);
    return node;
  }

  async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return result;
  }

  async requireWithinLimits(db: Db, teamId: string): Promise<void> {
    for (const table of this.grown) {
      const { most, of, advice } = TEAM_LIMITS[table];
      const { count } = await db
        .selectFrom(table)
        .select(({ fn }) => fn.countAll().as('count'))
        .where('teamId', '=', teamId)
        .executeTakeFirstOrThrow();
      if (Number(count) > most)
        throw tooLarge(
          `That would pass the limit of ${most.toLocaleString('en-US')} ${of} for one team. ${advice}`,
        );
    }
  }
}
