import { groupBy } from '../common/collections';
import { counted } from '../common/wording';
import type { Demand, ItemDemand, Use } from './demand';
import type { CutList, InventoryItem, ItemFigures, RobotFigures } from './inventory';
import { barsFor, describeInches } from './lengths';
import { reservedFor, takenFor, totalReserved } from './stock';

const NO_DEMAND: ItemDemand = { uses: [], barInches: null };

const total = <Each>(all: readonly Each[], valueOf: (each: Each) => number): number =>
  all.reduce((sum, each) => sum + valueOf(each), 0);

const everyPiece = ({ required }: Use): number => required;
const notReceived = ({ required, received }: Use): number => required - received;

/** How many of the item these pieces take: one each, or the bars that they are cut from. */
function unitsFor({ uses, barInches }: ItemDemand, piecesOf: (use: Use) => number): number {
  if (!barInches) return total(uses, piecesOf);
  const cuts = uses.map((use) => ({ inches: use.cutInches ?? barInches, pieces: piecesOf(use) }));
  return barsFor(cuts, barInches);
}

function robotFiguresOf(item: InventoryItem, robotId: string, demand: ItemDemand): RobotFigures {
  const required = unitsFor(demand, everyPiece);
  const received = Math.max(0, required - unitsFor(demand, notReceived));
  const taken = takenFor(item, robotId);
  const reserved = reservedFor(item, robotId);
  // Pieces that arrive are often both marked Received and taken from stock, so neither pair is a sum.
  const needed = Math.max(0, required - Math.max(received, taken));
  const held = Math.max(0, received - taken, reserved - needed);
  return { robotId, required, received, taken, reserved, needed, held };
}

function cutListOf({ uses, barInches }: ItemDemand): CutList | null {
  const cutUses = uses.filter((use) => use.cutInches && notReceived(use) > 0);
  if (!barInches || cutUses.length === 0) return null;
  const inches = total(cutUses, (use) => (use.cutInches ?? 0) * notReceived(use));
  return { pieces: total(cutUses, notReceived), inches, barInches };
}

/** The one rule for what is left to buy, with each step of its working. */
export function figuresOf(item: InventoryItem, { byItem }: Demand): ItemFigures {
  const demand = byItem.get(item.id) ?? NO_DEMAND;
  const usesByRobot = groupBy(demand.uses, ({ robotId }) => robotId);
  const robotIds = new Set([...usesByRobot.keys(), ...item.reservations.map(({ robotId }) => robotId)]);
  const robots = [...robotIds].map((robotId) =>
    robotFiguresOf(item, robotId, { ...demand, uses: usesByRobot.get(robotId) ?? [] }),
  );

  // Two robots' short pieces can come out of one bar.
  const barsShared =
    total(robots, ({ required, received }) => required - received) - unitsFor(demand, notReceived);
  const needed = Math.max(0, total(robots, (robot) => robot.needed) - Math.max(0, barsShared));
  const held = total(robots, (robot) => robot.held);
  return {
    required: unitsFor(demand, everyPiece),
    reserved: totalReserved(item),
    needed,
    held,
    toBuy: Math.max(0, needed - Math.max(0, item.onHand - held)),
    robots,
    cutList: cutListOf(demand),
  };
}

/** "6 pieces, 10.25 in altogether, cut from 36 in lengths with 1/8 in for each cut" */
export const describeCuts = ({ pieces, inches, barInches }: CutList): string =>
  `${counted(pieces, 'piece')}, ${describeInches(inches)} altogether, cut from ${describeInches(barInches)} lengths with 1/8 in for each cut`;
