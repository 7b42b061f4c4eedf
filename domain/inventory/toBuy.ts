import type { Part } from '../parts/parts';
import type { Robot } from '../parts/robots';
import type { CatalogLink } from './catalog';
import type { InventoryItem, ItemFigures } from './inventory';
import { totalReserved } from './stock';

type NeededPart = Pick<Part, 'id' | 'robotId' | 'quantity' | 'classification' | 'removedFromCad'>;

/** The pieces required of each catalog item, by robot. */
export type Requirements = ReadonlyMap<string, ReadonlyMap<string, number>>;

export const isBought = (part: Pick<Part, 'classification'>): boolean => part.classification !== 'custom';

/** The COTS and hardware parts that are still in CAD on active robots. */
export function partsToSource<Needed extends NeededPart>(
  parts: Iterable<Needed>,
  robots: Iterable<Pick<Robot, 'id' | 'active'>>,
): Needed[] {
  const activeIds = new Set([...robots].filter(({ active }) => active).map(({ id }) => id));
  return [...parts].filter((part) => isBought(part) && !part.removedFromCad && activeIds.has(part.robotId));
}

/** `sourced` comes from `partsToSource`; `links` is keyed by part. */
export function requirementsOf(
  sourced: readonly NeededPart[],
  links: ReadonlyMap<string, CatalogLink>,
): Requirements {
  const requirements = new Map<string, Map<string, number>>();
  for (const { id, robotId, quantity } of sourced) {
    const link = links.get(id);
    if (!link) continue;
    const byRobot = requirements.get(link.catalogItemId) ?? new Map<string, number>();
    requirements.set(link.catalogItemId, byRobot.set(robotId, (byRobot.get(robotId) ?? 0) + quantity));
  }
  return requirements;
}

export function figuresOf(item: InventoryItem, requirements: Requirements): ItemFigures {
  const byRobot = requirements.get(item.catalogItemId ?? '');
  const required = [...(byRobot?.values() ?? [])].reduce((sum, qty) => sum + qty, 0);
  // Only what a robot holds beyond its own need: the rest is already counted in `required`.
  const otherReservations = item.reservations.reduce(
    (sum, { robotId, qty }) => sum + Math.max(0, qty - (byRobot?.get(robotId) ?? 0)),
    0,
  );
  const toBuy = Math.max(0, required - (item.onHand - otherReservations));
  return { required, reserved: totalReserved(item), toBuy };
}
