import { z } from 'zod';
import type { CadAddress } from '@/domain/cad/cadLinks';
import { groupBy } from '@/domain/common/collections';
import { LIMITS } from '@/domain/common/limits';
import { asOneLine, badFile, tooManyRows } from '@/server/core/spreadsheets/rows';
import type { Bom, BomPart, CadModel } from './bom';
import { clipped, readDetails, readQuantity, type Fault } from './details';
import { checkHasParts, DEEPEST_LEVEL, leavesOf, totalUses, type BomRow } from './tree';

const text = z.string().transform(asOneLine);
const optionalText = text.nullish().transform((value) => value || null);

const itemSourceSchema = z.object({
  documentId: text,
  elementId: text,
  partId: optionalText,
  wvmType: optionalText,
  wvmId: optionalText,
  configuration: optionalText,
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
      itemSource: itemSourceSchema,
    }),
  ),
});
type Reply = z.infer<typeof replySchema>;

type AssemblyRow = BomRow & { source: ItemSource };

/** Reads the CAD API's BOM. `address` is where it was just fetched from; a saved file has none. */
export function readAssemblyBom(json: unknown, address?: CadAddress): Bom {
  const reply = parseReply(json);
  const { rows, excluded } = readRows(reply);
  const leaves = leavesOf(rows).filter((row) => !excluded.has(row));
  checkHasParts(leaves);

  const parts = [...groupBy(leaves, ({ source }) => cadPartIdOf(source))].map(
    ([cadPartId, uses]): BomPart => {
      const [{ details, source }] = uses as [AssemblyRow];
      return { ...details, ...totalUses(uses), cadPartId, model: address ? modelOf(source, address) : null };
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
  throw badFile(
    list === 'rows' && typeof index === 'number'
      ? `Row ${index + 1}, column “${field.join('.') || 'itemSource'}”: the value is missing or of the wrong kind.`
      : 'That JSON is not an Onshape BOM, which has “headers” and “rows”. Save the whole reply of the BOM call.',
  );
}

function readRows(reply: Reply): { rows: AssemblyRow[]; excluded: Set<BomRow | undefined> } {
  const headerIds = new Map(reply.headers.map(({ id, propertyName }) => [propertyName, id]));
  const excluded = new Set<BomRow | undefined>();
  const path: AssemblyRow[] = [];

  const rows = reply.rows.map(({ indentLevel, headerIdToValue, itemSource: source }, index) => {
    const cell = (property: string): string => cellText(headerIdToValue[headerIds.get(property) ?? '']);
    if (indentLevel > path.length) {
      throw badFile(`Row ${index + 1}, column “indentLevel”: the assembly above this row is missing.`);
    }
    const fault: Fault = (column, problem) =>
      badFile(`Row ${index + 1} (${clipped(cell('name'), 60) || 'no name'}), column “${column}”: ${problem}`);
    const parent = path[indentLevel - 1];
    const isExcluded = cell('excludeFromBom') === 'true' || excluded.has(parent);
    const cells = {
      name: isExcluded ? 'Excluded' : cell('name'),
      quantity: isExcluded ? '1' : cell('quantity'),
      partNumber: cell('partNumber'),
      description: cell('description'),
      vendor: cell('vendor'),
      material: cell('material'),
      classification: source.isStandardContent ? 'hardware' : '',
    };
    const details = readDetails(cells, fault);
    const quantity = readQuantity(cells.quantity, fault);
    const row = { details, quantity, parent, cadElementId: source.elementId, source, fault };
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

const cadPartIdOf = ({ documentId, elementId, partId, configuration }: ItemSource): string =>
  [documentId, elementId, partId, configuration ?? 'default'].join(':');

function modelOf(source: ItemSource, robot: CadAddress): CadModel {
  return {
    host: robot.host,
    documentId: source.documentId,
    wvmType: source.wvmType ?? robot.wvmType,
    wvmId: source.wvmId ?? robot.wvmId,
    elementId: source.elementId,
    configuration: source.configuration,
    partId: source.partId ?? '',
    microversionId: source.sourceElementMicroversionId,
    linkDocumentId: robot.documentId,
  };
}
