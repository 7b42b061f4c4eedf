import { z } from 'zod';
import type { CadAddress } from '@/domain/cad/cadLinks';
import { groupBy } from '@/domain/common/collections';
import { LIMITS } from '@/domain/common/limits';
import { joinDetails } from '@/domain/common/wording';
import type { Refusal } from '@/server/core/http/refusal';
import { asOneLine, badFile, tooManyRows } from '@/server/core/spreadsheets/rows';
import type { Bom, BomPart, CadModel } from './bom';
import { configurationIdOf, realConfigurationsOf, withRealLength } from './configurations';
import { clipped, readDetails, readQuantity, type Fault } from './details';
import { ancestorsOf, checkHasParts, DEEPEST_LEVEL, leavesOf, totalUses, type BomRow } from './tree';

const text = z.string().transform(asOneLine);
const optionalText = text.nullish().transform((value) => value || null);

const itemSourceSchema = z.object({
  documentId: optionalText,
  elementId: optionalText,
  /** Set for something with no model, such as grease, which may have no document either. */
  nonGeometricItemId: optionalText,
  partId: optionalText,
  wvmType: optionalText,
  wvmId: optionalText,
  configuration: optionalText,
  fullConfiguration: optionalText,
  distinctConfigurations: z.array(text).nullish(),
  isStandardContent: z.boolean().nullish(),
  sourceElementMicroversionId: optionalText,
});
type ItemSource = z.infer<typeof itemSourceSchema>;

const named = z.object({ id: optionalText, name: optionalText }).nullish();

const replySchema = z.object({
  bomSource: z.object({ document: named, workspace: named, element: named }).nullish(),
  headers: z.array(z.object({ id: z.string(), propertyName: z.string().nullish() })),
  rows: z.array(
    z.object({
      indentLevel: z.int().min(0).max(DEEPEST_LEVEL),
      headerIdToValue: z.custom<Record<string, unknown>>((value) => typeof value === 'object' && value),
      nonGeometricItemId: optionalText,
      itemSource: itemSourceSchema.nullish(),
    }),
  ),
});
type Reply = z.infer<typeof replySchema>;

const NO_SOURCE = itemSourceSchema.parse({});

/** An item's `amount` can be any number, so it stays out of the tree's `quantity`. */
type AssemblyRow = BomRow & { source: ItemSource; amount: number };

/** Reads the CAD API's BOM. `address` is where it was just fetched from; a saved file has none. */
export function readAssemblyBom(json: unknown, address?: CadAddress): Bom {
  const reply = parseReply(json);
  const { rows, excluded } = readRows(reply);
  const leaves = leavesOf(rows).filter((row) => !excluded.has(row));
  checkHasParts(leaves);

  const parts = [...groupBy(leaves, ({ source }) => cadPartIdOf(source))].map(
    ([cadPartId, uses]): BomPart => {
      const [{ details, source }] = uses as [AssemblyRow];
      const part = { ...details, ...totalUses(uses), cadPartId, model: null };
      if (source.nonGeometricItemId) return asItem(part, uses);
      return {
        ...part,
        ...withRealLength(details.name, source),
        model: address ? modelOf(source, address) : null,
      };
    },
  );
  const { document, workspace, element } = reply.bomSource ?? {};
  return {
    assemblyName: element?.name ? clipped(element.name) : null,
    documentId: address?.documentId ?? document?.id ?? null,
    workspaceId: address?.wvmId ?? workspace?.id ?? null,
    elementId: address?.elementId ?? element?.id ?? null,
    parts,
  };
}

function parseReply(json: unknown): Reply {
  const { rows } = Object(json) as { rows?: unknown };
  if (Array.isArray(rows) && rows.length > LIMITS.tableRows) throw tooManyRows();
  const { data, error } = replySchema.safeParse(json);
  if (data) return data;
  const [list, index, ...field] = error.issues[0]?.path ?? [];
  if (list === 'rows' && typeof index === 'number') throw badValue(index, field.join('.') || 'itemSource');
  throw badFile(
    'That JSON is not an Onshape BOM, which has “headers” and “rows”. Save the whole reply of the BOM call.',
  );
}

const badValue = (index: number, column: string): Refusal =>
  badFile(`Row ${index + 1}, column “${column}”: the value is missing or of the wrong kind.`);

function readRows(reply: Reply): { rows: AssemblyRow[]; excluded: Set<BomRow | undefined> } {
  const headerIds = new Map(reply.headers.map(({ id, propertyName }) => [propertyName, id]));
  const excluded = new Set<BomRow | undefined>();
  const path: AssemblyRow[] = [];

  const rows = reply.rows.map(({ indentLevel, headerIdToValue, itemSource, nonGeometricItemId }, index) => {
    const source = { ...(itemSource ?? NO_SOURCE), ...(nonGeometricItemId && { nonGeometricItemId }) };
    const isItem = source.nonGeometricItemId !== null;
    const missing = (['documentId', 'elementId'] as const).find((id) => !isItem && !source[id]);
    if (missing) throw badValue(index, itemSource ? `itemSource.${missing}` : 'itemSource');
    const cell = (property: string): string => cellText(headerIdToValue[headerIds.get(property) ?? '']);
    if (indentLevel > path.length) {
      throw badFile(`Row ${index + 1}, column “indentLevel”: the assembly above this row is missing.`);
    }
    const fault: Fault = (column, problem) =>
      badFile(`Row ${index + 1} (${clipped(cell('name'), 60) || 'no name'}), column “${column}”: ${problem}`);
    const parent = path[indentLevel - 1];
    const isExcluded = cell('excludeFromBom') === 'true' || excluded.has(parent);
    const cells = {
      name: isExcluded ? 'Excluded' : cell('name') || (isItem ? cell('description') || 'Item' : ''),
      quantity: isExcluded ? '1' : cell('quantity'),
      partNumber: cell('partNumber'),
      description: cell('description'),
      vendor: cell('vendor'),
      material: cell('material'),
      classification: source.isStandardContent ? 'hardware' : '',
    };
    const details = readDetails(cells, fault);
    const quantity = isItem ? 0 : readQuantity(cells.quantity, fault);
    const amount = Number.parseFloat(cells.quantity) || 1;
    const row = {
      details,
      quantity,
      amount,
      parent,
      cadElementId: source.elementId ?? undefined,
      source,
      fault,
    };
    path.splice(indentLevel, Infinity, row);
    if (isExcluded) excluded.add(row);
    return row;
  });
  return { rows, excluded };
}

/** A material is an object. */
function cellText(value: unknown): string {
  const shown = typeof value === 'object' ? (value as { displayName?: unknown } | null)?.displayName : value;
  return typeof shown === 'object' ? '' : asOneLine(String(shown ?? ''));
}

/** Something to buy. Half a tube of grease is one tube, and 1,500 mm of wire is one length. */
function asItem(part: BomPart, uses: AssemblyRow[]): BomPart {
  const amounts = uses.map((row) =>
    ancestorsOf(row).reduce((amount, { quantity }) => amount * quantity, row.amount),
  );
  const amount = Number(amounts.reduce((sum, one) => sum + one).toFixed(3));
  const quantity = amount > 0 && amount <= LIMITS.partQuantity ? Math.ceil(amount) : 1;
  return {
    ...part,
    quantity,
    description:
      quantity === amount ? part.description : joinDetails(part.description, `The BOM asks for ${amount}.`),
    classification: part.classification === 'custom' ? 'cots' : part.classification,
  };
}

function cadPartIdOf(source: ItemSource): string {
  const { nonGeometricItemId, documentId, elementId, partId } = source;
  if (nonGeometricItemId) return `item:${nonGeometricItemId}`;
  return [documentId, elementId, partId, configurationIdOf(source)].join(':');
}

function modelOf(source: ItemSource, robot: CadAddress): CadModel {
  return {
    host: robot.host,
    documentId: source.documentId ?? robot.documentId,
    wvmType: source.wvmType ?? robot.wvmType,
    wvmId: source.wvmId ?? robot.wvmId,
    elementId: source.elementId ?? robot.elementId,
    configuration: realConfigurationsOf(source)[0] ?? null,
    partId: source.partId ?? '',
    microversionId: source.sourceElementMicroversionId,
    linkDocumentId: robot.documentId,
  };
}
