import { describeRow, type BomField, type SkippedRow } from '@/domain/cad/bomFile';
import { LIMITS } from '@/domain/common/limits';
import { Refusal } from '@/server/core/http/refusal';
import { OVERFLOW_PROBLEM, overflows } from '@/server/core/spreadsheets/readSheets';
import { badFile } from '@/server/core/spreadsheets/rows';
import type { BomPart } from '../bom';
import { meaningful, readDetails, readQuantity } from '../details';
import { DEEPEST_LEVEL, type BomRow } from '../tree';
import { asVendor, inMakeOrBuyWords, readLength, readSteps } from './cells';
import type { Columns } from './columns';
import { skippedRow, type SheetTable } from './findTables';
import { WHOLE_ROBOT_QUANTITY } from './headings';
import { asItem, findParents, treeKindOf } from './itemTree';
import type { Entry } from './layout';

export interface TableRow extends BomRow {
  extras: Required<Pick<BomPart, 'steps' | 'lengthInches' | 'vendorNumber'>>;
  alsoIn: string[];
}

type Line = Entry & { item: string };

/** Makes the reason why a row can't be read. */
type Odd = (field: BomField, problem: string) => Refusal;

const DATE = /^(\d+([-/])\d+\2\d+|\d+(\. ?|-)\p{L}{3})$/u;

/** Reads one table's entries into rows that know their assemblies. */
export class RowReader {
  readonly skipped: SkippedRow[] = [];
  private readonly lines: Line[];
  private readonly parents: Map<Line, Line | null>;
  private readonly assemblies: Set<Line | null>;
  /** The only row at level 0 is the robot itself, so the subsystems are the level below. */
  private readonly robot?: Line;
  /** Null for an odd row. */
  private readonly read = new Map<Line, TableRow | null>();

  /** `sheetSubsystem` is set where each sheet is one. */
  constructor(
    private readonly table: SheetTable,
    private readonly columns: Columns,
    entries: Entry[],
    private readonly sheetSubsystem?: string,
  ) {
    this.lines = entries.map((entry) => ({ ...entry, item: asItem(this.cell(entry, 'item')) }));
    const items = this.lines.map(({ item }) => item).filter(Boolean);
    this.parents = findParents(this.lines, treeKindOf(items, this.heading('item')) ?? 'dotted');
    this.assemblies = new Set(this.parents.values());
    const roots = this.lines.filter(({ item }) => item === '0');
    if (roots.length === 1) [this.robot] = roots;
    this.lines.forEach((line) => this.checkItem(line));
  }

  /** The rows that are parts. Those that can't be read go to `skipped`. */
  readLeaves(): TableRow[] {
    return this.lines.flatMap((line) => {
      const row = this.rowOf(line);
      return row && !this.assemblies.has(line) ? row : [];
    });
  }

  private cell({ row }: Entry, field: BomField): string {
    return row.cells[this.columns.at[field] ?? -1] ?? '';
  }

  private heading(field: BomField): string {
    return this.table.headings[this.columns.at[field] ?? -1] ?? '';
  }

  private where(field: BomField): string {
    return `“${this.heading(field) || this.heading('partNumber') || this.heading('description')}”`;
  }

  private faultIn({ row }: Line, field: BomField, problem: string): Refusal {
    return badFile(
      `${describeRow({ row: row.number, sheet: this.table.label })}, column ${this.where(field)}: ${problem}`,
    );
  }

  /** These spoil the whole tree, so leaving the row out would be no cure. */
  private checkItem(line: Line): void {
    if (DATE.test(line.item)) {
      throw this.faultIn(line, 'item', `“${line.item}” was turned into a date. Format the column as text.`);
    }
    let depth = 0;
    for (let at: Line | null | undefined = line; at; at = this.parents.get(at)) {
      if (++depth > DEEPEST_LEVEL) throw this.faultIn(line, 'item', `the limit is ${DEEPEST_LEVEL} levels.`);
    }
  }

  private rowOf(line: Line): TableRow | null {
    if (!this.read.has(line)) {
      try {
        this.read.set(line, this.readRow(line));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        this.read.set(line, null);
        this.skipped.push(skippedRow(this.table.label, line.row, error.message, true));
      }
    }
    return this.read.get(line) ?? null;
  }

  private readRow(line: Line): TableRow {
    const odd: Odd = (field, problem) => badFile(`Column ${this.where(field)}: ${problem}`);
    if (overflows(this.table.sheet, this.table.header, line.row)) {
      throw badFile(`Column ${line.row.cells.length}: ${OVERFLOW_PROBLEM}`);
    }
    const content = this.readContent(line, odd);
    if (content.extras.steps.length > LIMITS.stepsPerPart) {
      throw odd('steps', `a part can have up to ${LIMITS.stepsPerPart} steps.`);
    }
    return {
      ...content,
      quantity: this.quantityOf(line, odd),
      parent: this.parentOf(line, odd),
      system: line.group ?? this.sheetSubsystem ?? line.section,
      alsoIn: this.columns.alsoIn.flatMap((position) => meaningful(line.row.cells[position] ?? '') ?? []),
      fault: (field, problem) => this.faultIn(line, field, problem),
    };
  }

  private readContent(line: Line, odd: Odd): Pick<TableRow, 'details' | 'extras'> {
    const cell = (field: BomField): string => this.cell(line, field);
    const vendorNumber = meaningful(cell('vendorNumber'));
    const steps = this.columns.steps.flatMap((position) =>
      readSteps(line.row.cells[position] ?? '', this.table.headings[position] ?? ''),
    );
    const cells = {
      name: cell('name'),
      quantity: cell('quantity'),
      partNumber: cell(meaningful(cell('partNumber')) ? 'partNumber' : 'vendorNumber'),
      description: cell('description'),
      vendor: asVendor(cell('vendor')),
      material: cell('material'),
      classification: inMakeOrBuyWords(cell('classification'), this.heading('classification')),
    };
    const details = readDetails(cells, odd, { vendorNumber, steps });
    // SolidWorks' "part number" is the file's name, which leaves the vendor's as the only number.
    if (vendorNumber && !cells.name && details.partNumber === details.name) details.partNumber = vendorNumber;
    const extras = {
      steps: details.classification === 'cots' ? [] : steps,
      lengthInches: readLength(cell('length'), this.heading('length')),
      vendorNumber: vendorNumber === details.partNumber ? null : vendorNumber,
    };
    return { details, extras };
  }

  private quantityOf(line: Line, odd: Odd): number {
    const written = this.cell(line, 'quantity');
    // An assembly's row is often just a heading, and a column of totals has it multiplied in already.
    if (this.assemblies.has(line) && (!written || WHOLE_ROBOT_QUANTITY.test(this.heading('quantity'))))
      return 1;
    const multiplier = readQuantity(line.multiplier || '1', (_, problem) => odd('multiplier', problem));
    const above = this.parents.get(line);
    // A multiplier repeated down an assembly's rows counts once.
    return (
      readQuantity(written, odd) *
      (above?.multiplier === line.multiplier && this.cell(above, 'quantity') ? 1 : multiplier)
    );
  }

  private parentOf(line: Line, odd: Odd): TableRow | undefined {
    const above = this.parents.get(line);
    if (above === undefined) return undefined;
    if (above === null) {
      throw odd(
        'item',
        line.item.includes('.')
          ? `the assembly of item ${line.item} isn’t in the file.`
          : 'the level must be a whole number.',
      );
    }
    const parent = this.rowOf(above);
    if (!parent) throw odd('item', `its assembly, in row ${above.row.number}, can’t be read.`);
    return above === this.robot && parent.quantity === 1 ? undefined : parent;
  }
}
