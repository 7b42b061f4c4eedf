import { LIMITS } from '../common/limits';
import { defineRefusal, type WriteRefusal } from '../common/refusals';
import type { Bin, BinMove, InventoryItem, StockChange } from './inventory';

export type StockOutcome = { item: InventoryItem } | { refusal: string };

export const totalReserved = (item: InventoryItem): number =>
  item.reservations.reduce((sum, { qty }) => sum + qty, 0);

export const quantityInBin = (item: InventoryItem, binId: string): number =>
  item.stock.find((held) => held.binId === binId)?.qty ?? 0;

type ByRobot = InventoryItem['reservations'];

const countFor = (counts: ByRobot, robotId: string): number =>
  counts.find((count) => count.robotId === robotId)?.qty ?? 0;

export const reservedFor = (item: InventoryItem, robotId: string): number =>
  countFor(item.reservations, robotId);

export const takenFor = (item: InventoryItem, robotId: string): number => countFor(item.taken, robotId);

/** Changes one robot's count, which stops at 0. */
export function addFor(counts: ByRobot, robotId: string, delta: number): ByRobot {
  const qty = countFor(counts, robotId) + delta;
  const others = counts.filter((count) => count.robotId !== robotId);
  return qty > 0 ? [...others, { robotId, qty }] : others;
}

type Adjustment = Pick<StockChange, 'delta' | 'binId' | 'robotId' | 'putBack'>;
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

const inOthersBins = defineRefusal<Take & { available: number }>(
  'inOthersBins',
  422,
  ({ item, qty, available }) =>
    `Can’t take ${qty} of ${item}: only ${available} outside other robots’ bins. To take from one of those, choose it.`,
);

/** The bins that an adjustment draws on, in order. A take for a robot leaves other robots' bins alone. */
function binsFor({ binId, robotId, delta }: Adjustment, teamBins: readonly Bin[]): Bin[] {
  const bins = teamBins.filter((bin) => !binId || bin.id === binId).sort((a, b) => a.position - b.position);
  if (binId || !robotId || delta > 0) return bins;
  return [robotId, null].flatMap((owner) => bins.filter((bin) => bin.robotId === owner));
}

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
  if (available < take.qty) {
    if (change.binId) return tooFewToTake({ ...take, available, bin: firstBin.label });
    return item.onHand < take.qty
      ? tooFewToTake({ ...take, available: item.onHand, bin: null })
      : inOthersBins({ ...take, available });
  }

  const adjusted = adjustItem(item, change, teamBins);
  if (adjusted.onHand > LIMITS.stockQuantity) return overStockLimit();
  const reserved = totalReserved(adjusted);
  return reserved > adjusted.onHand ? takesReserved({ ...take, left: adjusted.onHand, reserved }) : null;
}

/** A take for a robot uses up that robot's reservation, and counts towards what it requires. */
export function adjustItem(item: InventoryItem, change: Adjustment, teamBins: readonly Bin[]): InventoryItem {
  const { delta, robotId, putBack } = change;
  const stock = spreadOverBins(item, delta, binsFor(change, teamBins));
  const adjusted = { ...item, onHand: item.onHand + delta, stock };
  if (robotId && delta < 0) adjusted.reservations = addFor(item.reservations, robotId, delta);
  if (robotId && (delta < 0 || putBack)) adjusted.taken = addFor(item.taken, robotId, -delta);
  return adjusted;
}

/** How many went into or came out of each bin. */
export function binsChanged(before: InventoryItem, after: InventoryItem): InventoryItem['stock'] {
  const binIds = new Set([...before.stock, ...after.stock].map(({ binId }) => binId));
  return [...binIds]
    .map((binId) => ({ binId, qty: Math.abs(quantityInBin(after, binId) - quantityInBin(before, binId)) }))
    .filter(({ qty }) => qty > 0);
}

/** Raises or lowers one robot's reservation. */
export function reserveItem(item: InventoryItem, robotId: string, delta: number): StockOutcome {
  const held = reservedFor(item, robotId);
  if (held + delta < 0) return { refusal: `Can’t release ${-delta}: only ${held} reserved for this robot.` };
  const reserved = totalReserved(item);
  if (reserved + delta <= item.onHand)
    return { item: { ...item, reservations: addFor(item.reservations, robotId, delta) } };
  return {
    refusal: `Can’t reserve ${delta} more of ${item.name}: ${item.onHand} on hand, ${reserved} already reserved.`,
  };
}

/** One item with the counts of both. */
export function mergeItems(item: InventoryItem, other: InventoryItem): InventoryItem {
  const addAll = (counts: ByRobot, more: ByRobot): ByRobot =>
    more.reduce((sums, { robotId, qty }) => addFor(sums, robotId, qty), counts);
  return {
    ...item,
    onHand: item.onHand + other.onHand,
    stock: other.stock.reduce(
      (stock, { binId, qty }) => spreadOverBins({ stock }, qty, [{ id: binId }]),
      item.stock,
    ),
    reservations: addAll(item.reservations, other.reservations),
    taken: addAll(item.taken, other.taken),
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
function spreadOverBins(
  item: Pick<InventoryItem, 'stock'>,
  delta: number,
  bins: readonly Pick<Bin, 'id'>[],
): InventoryItem['stock'] {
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
