import { useMemo } from 'react';
import { joinDetails } from '@/domain/common/wording';
import { byName, type Bin, type ItemFigures } from '@/domain/inventory/inventory';
import { figuresOf, partsToSource, requirementsOf, type Requirements } from '@/domain/inventory/toBuy';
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

export function useRequirements(): Requirements {
  const parts = usePartsToSource();
  const links = useTeamView((view) => view.catalogLinks);
  return useMemo(() => requirementsOf(parts, links), [parts, links]);
}

/** The inventory by name, with queued adjustments counted. */
export function useCountedItems(): CountedItemView[] {
  const items = useTeamView((view) => view.inventoryItems);
  const requirements = useRequirements();
  const sorted = useMemo(() => [...items.values()].sort(byName), [items]);
  return useMemo(
    () => sorted.map((item) => ({ ...item, ...figuresOf(item, requirements) })),
    [sorted, requirements],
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
