import { LIMITS } from '@/domain/common/limits';
import { badFile } from '@/server/core/spreadsheets/rows';
import { keyOf, type BomSubsystem, type PartDetails } from './bom';
import type { Fault } from './details';

/** A row of a BOM, linked to the assembly that it is in. */
export interface BomRow {
  details: PartDetails;
  /** For one of its parent. */
  quantity: number;
  parent?: BomRow;
  /** Set on a top-level row that CAD knows, for the subsystem that it may become. */
  cadElementId?: string;
  /** From a System column, which outranks the tree. */
  system?: string;
  fault: Fault;
}

export function leavesOf<Row extends BomRow>(rows: Row[]): Row[] {
  const parents = new Set(rows.map((row) => row.parent));
  return rows.filter((row) => !parents.has(row));
}

export function ancestorsOf(row: BomRow): BomRow[] {
  const ancestors = [];
  for (let parent = row.parent; parent; parent = parent.parent) ancestors.push(parent);
  return ancestors;
}

function subsystemOf(row: BomRow): BomSubsystem {
  if (row.system) return { name: row.system, cadElementId: null };
  const top = ancestorsOf(row).at(-1);
  return { name: top?.details.name ?? null, cadElementId: top?.cadElementId ?? null };
}

/** The whole quantity and the subsystems of one part, from every row that lists it. */
export function totalUses(rows: BomRow[]): { quantity: number; subsystems: BomSubsystem[] } {
  let quantity = 0;
  const subsystems = new Map<string, BomSubsystem>();
  for (const row of rows) {
    quantity += ancestorsOf(row).reduce((product, parent) => product * parent.quantity, row.quantity);
    if (quantity > LIMITS.partQuantity) throw row.fault('quantity', overQuantityLimit(row.details.name));
    const subsystem = subsystemOf(row);
    if (!subsystems.has(keyOf(subsystem.name))) subsystems.set(keyOf(subsystem.name), subsystem);
  }
  return { quantity, subsystems: [...subsystems.values()] };
}

export const overQuantityLimit = (name: string): string =>
  `${name} comes to over ${LIMITS.partQuantity} on the robot, which is the limit for one part.`;

/** Far past any real assembly, and it keeps walking up the tree cheap. */
export const DEEPEST_LEVEL = 50;

export function checkHasParts(parts: unknown[]): void {
  if (parts.length === 0) {
    throw badFile('That BOM lists no parts, so nothing was changed. Check that it is of the right assembly.');
  }
}
