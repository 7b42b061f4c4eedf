import { anyHeadingOf } from '@/server/core/spreadsheets/headings';
import { clipped, plainDigits } from '../details';
import { LEVEL } from './headings';

/** Item 1.2.3 is in item 1.2; a row at level 3 is in the last one at level 2. */
export type TreeKind = 'dotted' | 'levels';

/** Spreadsheets turn item 2 into 2.0, and 1.2 into 1,2. Some programs write level 2 as "..2". */
export const asItem = (cell: string): string =>
  plainDigits(clipped(cell))
    .replaceAll(',', '.')
    .replace(/^\.+|\.0{0,3}$/g, '');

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
  return placed.length > subItems.length / 2 && placed.some((item) => /\.0*1$/.test(item));
}

function areLevels(levels: number[]): boolean {
  const [top = 0] = levels;
  const steps = levels.slice(1).map((level, index) => level - (levels[index] ?? 0));
  const assemblies = steps.filter((step) => step > 0).length;
  if (top > 1 || assemblies === 0 || steps.some((step) => step > 1)) return false;
  // Line numbers rise on most rows, and group numbers never come back.
  const comesBack = steps.some((step) => step < 0) || levels.lastIndexOf(top) === 0;
  return assemblies < levels.length / 2 && comesBack && levels.every((level) => level >= top);
}

/** Each row's assembly: missing for a row at the top, and null where it isn't in the file. */
export function findParents<Line extends { item: string }>(
  lines: Line[],
  kind: TreeKind,
): Map<Line, Line | null> {
  return kind === 'levels' ? parentsByLevel(lines) : parentsByNumber(lines);
}

function parentsByLevel<Line extends { item: string }>(lines: Line[]): Map<Line, Line> {
  const parents = new Map<Line, Line>();
  const path: Line[] = [];
  for (const line of lines.filter(({ item }) => /^\d+$/.test(item))) {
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
