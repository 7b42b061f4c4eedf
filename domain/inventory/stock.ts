import { LIMITS } from '../common/limits';
import { defineRefusal, type WriteRefusal } from '../common/refusals';
import type { Bin, BinMove, InventoryItem, StockChange } from './inventory';

export type StockOutcome = { item: InventoryItem } | { refusal: string };

export const totalReserved = (item: InventoryItem): number =>
  item.reservations.reduce((sum, { qty }) => sum + qty, 0);

export const quantityInBin = (item: InventoryItem, binId: string): number =>
  item.stock.find((held) => held.binId === binId)?.qty ?? 0;

export const reservedFor = (item: InventoryItem, robotId: string): number =>
  item.reservations.find((held) => held.robotId === robotId)?.qty ?? 0;

type Adjustment = Pick<StockChange, 'delta' | 'binId' | 'robotId'>;
type Take = { item: string; qty: number };

const binGone = defineRefusal('binGone', 404, () => 'That bin no longer exists.');
const overStockLimit = defineRefusal(
  'overStockLimit',
  422,
  () => `Stock can be up to ${LIMITS.stockQuantity} of an item.`,
);
const tooFewToTake = defineRefusal<Take & { available: number; bin: string | null }>(
  'tooFewToTake',
  422,
  ({ item, qty, available, bin }) =>
    `Can’t take ${qty} of ${item}: only ${available} ${bin ? `in ${bin}` : 'on hand'}.`,
);
const takesReserved = defineRefusal<Take & { left: number; reserved: number }>(
  'takesReserved',
  422,
  ({ item, qty, left, reserved }) =>
    `Can’t take ${qty} of ${item}: that leaves ${left}, and ${reserved} are reserved.`,
);

/** The bins that an adjustment draws on, in order. */
const binsFor = ({ binId }: Adjustment, teamBins: readonly Bin[]): Bin[] =>
  teamBins.filter((bin) => !binId || bin.id === binId).sort((a, b) => a.position - b.position);

/** Why an adjustment can't be made, or null when it can. */
export function refuseAdjustment(
  item: InventoryItem,
  change: Adjustment,
  teamBins: readonly Bin[],
): WriteRefusal | null {
  const bins = binsFor(change, teamBins);
  const [firstBin] = bins;
  if (!firstBin) return binGone();

  const take = { item: item.name, qty: -change.delta };
  const available = bins.reduce((sum, bin) => sum + quantityInBin(item, bin.id), 0);
  if (available < take.qty)
    return tooFewToTake({ ...take, available, bin: change.binId ? firstBin.label : null });

  const adjusted = adjustItem(item, change, teamBins);
  if (adjusted.onHand > LIMITS.stockQuantity) return overStockLimit();
  const reserved = totalReserved(adjusted);
  return reserved > adjusted.onHand ? takesReserved({ ...take, left: adjusted.onHand, reserved }) : null;
}

/** A take for a robot uses up that robot's reservation. */
export function adjustItem(item: InventoryItem, change: Adjustment, teamBins: readonly Bin[]): InventoryItem {
  const { delta, robotId } = change;
  const reservations = item.reservations
    .map((held) => (delta < 0 && held.robotId === robotId ? { ...held, qty: held.qty + delta } : held))
    .filter(({ qty }) => qty > 0);
  const stock = spreadOverBins(item, delta, binsFor(change, teamBins));
  return { ...item, onHand: item.onHand + delta, reservations, stock };
}

/** Sets one robot's whole reservation. */
export function reserveItem(item: InventoryItem, robotId: string, qty: number): StockOutcome {
  const others = item.reservations.filter((held) => held.robotId !== robotId);
  const reservations = qty > 0 ? [...others, { robotId, qty }] : others;
  if (totalReserved({ ...item, reservations }) <= item.onHand) return { item: { ...item, reservations } };

  const extra = qty - reservedFor(item, robotId);
  return {
    refusal: `Can’t reserve ${extra} more of ${item.name}: ${item.onHand} on hand, ${totalReserved(item)} already reserved.`,
  };
}

export function moveItem(item: InventoryItem, move: BinMove, teamBins: readonly Bin[]): StockOutcome {
  const from = teamBins.find(({ id }) => id === move.fromBinId);
  const to = teamBins.find(({ id }) => id === move.toBinId);
  if (!from || !to) return { refusal: 'That bin no longer exists.' };

  const held = quantityInBin(item, from.id);
  if (move.qty > held)
    return { refusal: `Can’t move ${move.qty} of ${item.name}: only ${held} in ${from.label}.` };
  const taken = { ...item, stock: spreadOverBins(item, -move.qty, [from]) };
  return { item: { ...item, stock: spreadOverBins(taken, move.qty, [to]) } };
}

/** An addition all goes to the first bin; a take empties each bin in turn. */
function spreadOverBins(item: InventoryItem, delta: number, bins: readonly Bin[]): InventoryItem['stock'] {
  const quantities = new Map(item.stock.map(({ binId, qty }) => [binId, qty]));
  let remaining = delta;
  for (const bin of bins) {
    const held = quantities.get(bin.id) ?? 0;
    const moved = Math.max(remaining, -held);
    quantities.set(bin.id, held + moved);
    remaining -= moved;
  }
  return [...quantities].filter(([, qty]) => qty > 0).map(([binId, qty]) => ({ binId, qty }));
}
