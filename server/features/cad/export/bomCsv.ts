import { stringify } from 'csv-stringify/sync';
import { chunked } from '@/domain/common/collections';
import {
  CLASSIFICATION_LABELS,
  PRIORITY_LABELS,
  STATUS_LABELS,
  type Part,
  type Step,
} from '@/domain/parts/parts';
import { countDone, nextStep } from '@/domain/parts/status';
import { FORMER_MEMBER } from '@/domain/teams/teams';
import { guarded } from '@/server/core/spreadsheets/plainText';
import { asMeant } from '../bom/details';
import { EXPORT_COLUMNS, STEPS_DONE } from '../bom/table/exportColumns';
import { ALSO_IN } from '../bom/table/headings';

export type ExportedPart = Part & { vendorNumber: string | null };

/** The name of a person, a machine or a subsystem. */
export type NameOf = (id: string) => string;

type Cell = string | number | null | undefined;
type Column<Source> = [heading: string, cell: (source: Source) => Cell];

/** Without it, Excel reads UTF-8 as the computer's own encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_PIECE = 500;

/** UTC, in a form that spreadsheets take for a time. */
const asTime = (iso: string | null): Cell => iso?.slice(0, 16).replace('T', ' ');

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index + 1);

/** The file in pieces, so that a long one can be sent between other requests. */
export function* bomCsv(parts: ExportedPart[], nameOf: NameOf): Generator<string> {
  const columns = columnsFor(parts, nameOf);
  yield BYTE_ORDER_MARK + toCsv([columns.map(([heading]) => heading)]);
  for (const piece of chunked(parts, ROWS_PER_PIECE)) {
    yield toCsv(piece.map((part) => columns.map(([, cell]) => cell(part))));
  }
}

const toCsv = (rows: Cell[][]): string =>
  stringify(rows, {
    cast: { string: guarded },
    record_delimiter: 'windows',
    // Some spreadsheets split at semicolons too.
    quoted_match: ';',
  });

function columnsFor(parts: ExportedPart[], nameOf: NameOf): Column<ExportedPart>[] {
  const named = (id?: string | null): string | null => (id ? nameOf(id) : null);
  const most = (count: (part: Part) => number): number =>
    parts.reduce((highest, part) => Math.max(highest, count(part)), 1);
  const perStep = (columns: Column<Step>[]): Column<Part>[] =>
    upTo(most(({ steps }) => steps.length)).flatMap((number) =>
      columns.map(([heading, cell]): Column<Part> => [
        `Step ${number} ${heading}`.trim(),
        ({ steps: { [number - 1]: step } }) => step && cell(step),
      ]),
    );

  return [
    [EXPORT_COLUMNS.partNumber, (part) => asMeant(part.partNumber)],
    [EXPORT_COLUMNS.name, (part) => part.name],
    [EXPORT_COLUMNS.quantity, (part) => part.quantity],
    [EXPORT_COLUMNS.subsystem, (part) => asMeant(named(part.subsystemId))],
    ...upTo(most(({ subsystemIds }) => subsystemIds.length) - 1).map((number): Column<Part> => [
      `${ALSO_IN} ${number}`,
      (part) => asMeant(named(part.subsystemIds[number])),
    ]),
    [EXPORT_COLUMNS.classification, (part) => CLASSIFICATION_LABELS[part.classification]],
    [EXPORT_COLUMNS.material, (part) => asMeant(part.material)],
    [EXPORT_COLUMNS.length, (part) => part.lengthInches],
    [EXPORT_COLUMNS.vendor, (part) => asMeant(part.vendor)],
    [EXPORT_COLUMNS.vendorNumber, (part) => asMeant(part.vendorNumber)],
    [EXPORT_COLUMNS.description, (part) => asMeant(part.description)],
    ...perStep([['', (step) => asMeant(step.name)]]),
    ['Status', (part) => STATUS_LABELS[part.status]],
    [STEPS_DONE, (part) => countDone(part.steps)],
    ['Next step', (part) => nextStep(part.steps)?.name],
    ['Priority', (part) => PRIORITY_LABELS[part.priority]],
    ['Designer', (part) => named(part.designerId)],
    ['Fabricator', (part) => named(part.fabricatorId)],
    ['Updated (UTC)', (part) => asTime(part.updatedAt)],
    ...perStep([
      ['machine', (step) => named(step.machineId)],
      ['designer', (step) => named(step.designerId)],
      ['fabricator', (step) => named(step.assigneeId)],
      ['made', (step) => step.made],
      ['done by', (step) => step.doneAt && (named(step.doneBy) ?? FORMER_MEMBER)],
      ['done at (UTC)', (step) => asTime(step.doneAt)],
    ]),
  ];
}
