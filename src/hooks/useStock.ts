import { useMemo } from 'react';
import { byName, type Bin, type ItemFigures } from '@/domain/inventory';
import type { Part } from '@/domain/parts';
import { figuresOf, partsToSource, requirementsOf, type Requirements } from '@/domain/toBuy';
import { dotted } from '@/domain/wording';
import { useTeamView } from '../stores/team';
import { useAllParts } from './useAllParts';
import type { ItemView } from '../sync/teamView';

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
        .map((bin) => ({ ...bin, name: dotted(bin.label, robots.get(bin.robotId ?? '')?.name) })),
    [bins, robots],
  );
}
