import { anyHeadingOf } from '@/server/core/spreadsheets/headings';
import { plainDigits } from '@/server/core/spreadsheets/plainText';
import { clipped } from '../details';
import { LEVEL } from './headings';

/** Item 1.2.3 is in item 1.2; a row at level 3 is in the last one at level 2. */
export type TreeKind = 'dotted' | 'levels';

/** Spreadsheets turn item 2 into 2.0, and 1.2 into 1,2. Some programs write level 2 as "..2" or "L2". */
export const asItem = (cell: string): string =>
  plainDigits(clipped(cell))
    .replaceAll(',', '.')
    .replace(/^\.+|^l(evel )?(?=\d+$)|\.0{0,3}$/gi, '');

const parentItemOf = (item: string): string | undefined => /^([\d.]+)\.\d+$/.exec(item)?.[1];
const isLevelHeading = anyHeadingOf(LEVEL);

/** The kind of tree that a column's filled cells spell out, if any. Footers may put a few words among them. */
export function treeKindOf(cells: string[], heading: string): TreeKind | null {
  const items = cells.map(asItem).filter((item) => /^\d+(\.\d+)*$/.test(item));
  if (items.length <= cells.length / 2) return null;
  if (items.some(parentItemOf)) return isOutline(items) ? 'dotted' : null;
  return isLevelHeading(heading) || areLevels(items.map(Number)) ? 'levels' : null;
}

/** Most sub-items have their assembly, and some assembly has its first. Measures and prices don't. */
function isOutline(items: string[]): boolean {
  const listed = new Set(items);
  const subItems = items.filter(parentItemOf);
  const placed = subItems.filter((item) => listed.has(parentItemOf(item) ?? ''));
  return placed.length > subItems.length / 2 && placed.some((item) => /\.0*10*$/.test(item));
}

function areLevels(levels: number[]): boolean {
  const [top = 0] = levels;
  const steps = levels.slice(1).map((level, index) => level - (levels[index] ?? 0));
  const assemblies = steps.filter((step) => step > 0).length;
  if (top > 1 || assemblies === 0 || steps.some((step) => step > 1)) return false;
  // Line numbers only ever rise or start again, and group numbers never come back.
  if (steps.every((step, index) => step === 1 || levels[index + 1] === top)) return false;
  const comesBack = steps.some((step) => step < 0) && assemblies <= levels.length / 2;
  const hasOneRoot = levels.lastIndexOf(top) === 0 && assemblies < levels.length / 2;
  return (comesBack || hasOneRoot) && levels.every((level) => level >= top);
}

/** Whether these levels have several rows at the top, each with rows under it, and more than by turns. */
export function isAllAssemblies(cells: string[]): boolean {
  const tops = cells.flatMap((cell, index) => (cell === cells[0] ? index : []));
  const hasRows = (index: number): boolean => (cells[index + 1] ?? cells[0]) !== cells[0];
  return tops.length > 1 && tops.length < cells.length / 2 && tops.every(hasRows);
}

/** Each row's assembly: missing for a row at the top, and null where it isn't in the file. */
export function findParents<Line extends { item: string }>(
  lines: Line[],
  kind: TreeKind,
): Map<Line, Line | null> {
  return kind === 'levels' ? parentsByLevel(lines) : parentsByNumber(lines);
}

function parentsByLevel<Line extends { item: string }>(lines: Line[]): Map<Line, Line | null> {
  const parents = new Map<Line, Line | null>();
  const hasLevel = ({ item }: Line): boolean => /^\d+$/.test(item);
  const top = Math.min(...lines.filter(hasLevel).map(({ item }) => Number(item)));
  const path: Line[] = [];
  for (const [index, line] of lines.entries()) {
    if (!hasLevel(line)) {
      // It may be the assembly of the deeper row that follows.
      if (Number(lines[index + 1]?.item) > top) parents.set(line, null);
      continue;
    }
    while (Number(path.at(-1)?.item) >= Number(line.item)) path.pop();
    const parent = path.at(-1);
    if (parent) parents.set(line, parent);
    path.push(line);
  }
  return parents;
}

/** The nearest row above with the assembly's number, or failing that, one below. */
function parentsByNumber<Line extends { item: string }>(lines: Line[]): Map<Line, Line | null> {
  const parents = new Map<Line, Line | null>();
  const byItem = new Map(lines.map((line) => [line.item, line]));
  for (const line of lines) {
    byItem.set(line.item, line);
    const parentItem = parentItemOf(line.item);
    if (!parentItem) continue;
    // A cell formatted as a number holds item 1.10 as 1.1.
    const asNumber = parentItem.replace(/^(\d+\.\d*[1-9])0+$/, '$1');
    parents.set(line, byItem.get(parentItem) ?? byItem.get(asNumber) ?? null);
  }
  return parents;
}
