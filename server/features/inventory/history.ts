import { randomUUID } from 'node:crypto';
import { HISTORY_PAGE, type StockAdjustment, type StockHistory } from '@/domain/inventory/inventory';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { insertAll } from '@/server/core/db/bulk';
import { ownRow } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';

export type HistoryEntry = Pick<StockAdjustment, 'reason'> & Partial<Omit<StockAdjustment, 'id' | 'binId'>>;

export function addAllToHistory(
  { db, teamId, now }: TeamTransaction,
  entries: readonly (HistoryEntry & { inventoryItemId: string })[],
): Promise<void> {
  const rows = entries.map(({ bins = [], ...entry }) => ({
    id: randomUUID(),
    teamId,
    delta: 0,
    at: now,
    ...entry,
    binId: bins.length === 1 ? bins[0]?.binId : null,
    bins: JSON.stringify(bins),
  }));
  return insertAll(db, 'stockAdjustments', rows);
}

export const addToHistory = (
  tx: TeamTransaction,
  inventoryItemId: string,
  entry: HistoryEntry,
): Promise<void> => addAllToHistory(tx, [{ ...entry, inventoryItemId }]);

/** One page of an item's history, newest first. */
export async function loadHistory(
  db: Db,
  teamId: string,
  itemId: string,
  page: number,
): Promise<StockHistory> {
  const rows = await db
    .selectFrom('stockAdjustments')
    .select(['id', 'delta', 'reason', 'binId', 'bins', 'robotId', 'userId', 'at'])
    .where(ownRow({ teamId }, itemId, 'inventoryItemId'))
    .orderBy('at', 'desc')
    .orderBy('id')
    .limit(HISTORY_PAGE + 1)
    .offset(page * HISTORY_PAGE)
    .execute();
  const adjustments = rows.slice(0, HISTORY_PAGE).map(({ bins, ...row }) => ({
    ...row,
    bins: bins ? JSON.parse(bins) : row.binId ? [{ binId: row.binId, qty: Math.abs(row.delta) }] : [],
  }));
  return { adjustments, more: rows.length > HISTORY_PAGE };
}
