import { LIMITS } from '../common/limits';
import type { StockChange } from '../writes/index';
import type { Bin, BinMove, InventoryItem } from './inventory';

export type StockOutcome = { item: InventoryItem } | { refusal: string };

export const totalReserved = (item: InventoryItem): number =>
  item.reservations.reduce((sum, { qty }) => sum + qty, 0);

export const quantityInBin = (item: InventoryItem, binId: string): number =>
  item.stock.find((held) => held.binId === binId)?.qty ?? 0;

export const reservedFor = (item: InventoryItem, robotId: string): number =>
  item.reservations.find((held) => held.robotId === robotId)?.qty ?? 0;

/** The item after an adjustment, or why it can't be made. The server and the app's preview both use this. */
export function adjustItem(
  item: InventoryItem,
  { delta, binId, robotId }: Pick<StockChange, 'delta' | 'binId' | 'robotId'>,
  teamBins: readonly Bin[],
): StockOutcome {
  const bins = teamBins.filter((bin) => !binId || bin.id === binId).sort((a, b) => a.position - b.position);
  const [firstBin] = bins;
  if (!firstBin) return { refusal: 'That bin no longer exists.' };

  const available = bins.reduce((sum, bin) => sum + quantityInBin(item, bin.id), 0);
  if (available + delta < 0) {
    const place = binId ? `in ${firstBin.label}` : 'on hand';
    return { refusal: `Can’t take ${-delta} of ${item.name}: only ${available} ${place}.` };
  }
  const onHand = item.onHand + delta;
  if (onHand > LIMITS.stockQuantity)
    return { refusal: `Stock can be up to ${LIMITS.stockQuantity} of an item.` };

  const reservations = item.reservations
    .map((held) => (delta < 0 && held.robotId === robotId ? { ...held, qty: held.qty + delta } : held))
    .filter(({ qty }) => qty > 0);
  const adjusted = { ...item, onHand, reservations, stock: spreadOverBins(item, delta, bins) };
  const reserved = totalReserved(adjusted);
  if (reserved > onHand) {
    return {
      refusal: `Can’t take ${-delta} of ${item.name}: that leaves ${onHand}, and ${reserved} are reserved.`,
    };
  }
  return { item: adjusted };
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
