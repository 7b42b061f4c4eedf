import { useMemo } from 'react';
import { searchFor } from '@/domain/common/search';
import type { InventoryItem } from '@/domain/inventory/inventory';
import { likenessTo } from '@/domain/inventory/names';
import type { Part } from '@/domain/parts/parts';
import { useTeamView } from '@/src/stores/team';

const SHOWN_UNASKED = 3;
const SHOWN_FOR_A_SEARCH = 10;

/** The items with no listing that a part could be: its current one, then those most like it. */
export function useLikelyItems(part: Part, search: string): InventoryItem[] {
  const items = useTeamView((view) => view.inventoryItems);
  return useMemo(() => {
    const matches = searchFor(search);
    const found = [...items.values()].filter((item) => !item.catalogItemId && matches(item.name));
    const scores = likenessTo(part.name, found, ({ name }) => name);
    for (const item of found) if (item.matchedPartIds.includes(part.id)) scores.set(item, Number.MAX_VALUE);
    return [...scores]
      .filter(([, score]) => search || score > 0)
      .sort(([, a], [, b]) => b - a)
      .slice(0, search ? SHOWN_FOR_A_SEARCH : SHOWN_UNASKED)
      .map(([item]) => item);
  }, [items, part, search]);
}
