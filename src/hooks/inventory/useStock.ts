import { useMemo } from 'react';
import { joinDetails } from '@/domain/common/wording';
import { demandOf, itemsByPart, partsToSource, type Demand } from '@/domain/inventory/demand';
import { byName, type Bin, type ItemFigures, type UnmatchedNeed } from '@/domain/inventory/inventory';
import { figuresOf } from '@/domain/inventory/toBuy';
import type { Part } from '@/domain/parts/parts';
import { useTeamView } from '@/src/stores/team';
import type { ItemView } from '@/src/sync/teamView';
import { useAllParts } from '../part/useAllParts';

export type CountedItemView = ItemView & ItemFigures;

export function usePartsToSource(): Part[] {
  const parts = useAllParts();
  const robots = useTeamView((view) => view.robots);
  return useMemo(() => partsToSource(parts.values(), robots.values()), [parts, robots]);
}

export function useItemsByPart(): ReadonlyMap<string, ItemView> {
  const items = useTeamView((view) => view.inventoryItems);
  const links = useTeamView((view) => view.catalogLinks);
  return useMemo(() => itemsByPart(items.values(), links.values()), [items, links]);
}

export function useDemand(): Demand {
  const parts = usePartsToSource();
  const items = useTeamView((view) => view.inventoryItems);
  const links = useTeamView((view) => view.catalogLinks);
  const listings = useTeamView((view) => view.catalogItems);
  return useMemo(
    () => demandOf(parts, { items: items.values(), links: links.values(), listings }),
    [parts, items, links, listings],
  );
}

/** The inventory, with queued changes counted, and what is to buy that has no item. Both go by name. */
export function useCountedStock(): { items: CountedItemView[]; unmatched: UnmatchedNeed[] } {
  const items = useTeamView((view) => view.inventoryItems);
  const demand = useDemand();
  return useMemo(
    () => ({
      items: [...items.values()].sort(byName).map((item) => ({ ...item, ...figuresOf(item, demand) })),
      unmatched: [...demand.unmatched].sort(byName),
    }),
    [items, demand],
  );
}

/** `name` is the label with the bin's robot: "Tote 1 · Comp Bot". */
export type NamedBin = Bin & { name: string };

/** Unsorted comes first. */
export function useBins(): NamedBin[] {
  const bins = useTeamView((view) => view.bins);
  const robots = useTeamView((view) => view.robots);
  return useMemo(
    () =>
      [...bins.values()]
        .sort((a, b) => a.position - b.position)
        .map((bin) => ({ ...bin, name: joinDetails(bin.label, robots.get(bin.robotId ?? '')?.name) })),
    [bins, robots],
  );
}
