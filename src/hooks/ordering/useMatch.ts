import type { UseMutationResult } from '@tanstack/react-query';
import { catalogCalls } from '@/domain/api/catalog';
import type { InventoryItem } from '@/domain/inventory/inventory';
import { saveOnline, useAction } from '../api/useAction';
import { useItemsByPart, usePartsToSource } from '../inventory/useStock';

/** Choosing the current listing confirms the match. */
export type MatchChoice = ({ to: 'listing' | 'item'; id: string } | { to: 'nothing'; id?: undefined }) & {
  leaveStock?: boolean;
};

function matchPart(partId: string, { to, id, leaveStock = false }: MatchChoice): Promise<unknown> {
  const params = { id: partId };
  if (to === 'nothing')
    return saveOnline(catalogCalls.unlinkPart, { params, query: { leaveStock: String(leaveStock) } });
  return to === 'listing'
    ? saveOnline(catalogCalls.linkPart, { params, body: { catalogItemId: id, leaveStock } })
    : saveOnline(catalogCalls.matchToItem, { params, body: { inventoryItemId: id, leaveStock } });
}

export const useMatch = (partId: string): UseMutationResult<unknown, Error, MatchChoice> =>
  useAction((choice: MatchChoice) => matchPart(partId, choice));

/** The part's item, if it has stock that no other part would need. */
export function useStockLeftBehind(partId: string): InventoryItem | undefined {
  const itemOf = useItemsByPart();
  const parts = usePartsToSource();
  const item = itemOf.get(partId);
  const hasStock = item && (item.onHand > 0 || item.taken.length > 0);
  return hasStock && parts.every(({ id }) => id === partId || itemOf.get(id) !== item) ? item : undefined;
}
