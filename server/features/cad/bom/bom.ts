import type { CadAddress, CadLink } from '@/domain/cad/cadLinks';
import type { Classification } from '@/domain/parts/parts';

export interface PartDetails {
  name: string;
  /** As CAD has it: perhaps shared with other parts, or too long. */
  partNumber: string | null;
  description: string | null;
  vendor: string | null;
  material: string | null;
  classification: Classification;
}

/** Where cloud CAD keeps a part's model. */
export interface CadModel extends CadAddress {
  /** Empty for an assembly. */
  partId: string;
  /** Changes whenever the model does. */
  microversionId: string | null;
  /** The robot's document, through which parts in other documents are reached. */
  linkDocumentId: string;
}

export interface BomSubsystem {
  /** Null for parts outside any assembly. */
  name: string | null;
  cadElementId: string | null;
}

export interface BomPart extends PartDetails {
  cadPartId: string;
  quantity: number;
  subsystems: BomSubsystem[];
  /** Set only when the BOM came straight from cloud CAD. */
  model: CadModel | null;
  /** Step names from a table's process columns, for a part that nobody has planned. */
  steps?: string[];
  /** Where the BOM states one. Like `steps`, it is missing from listings that 0.1.0 stored. */
  lengthInches?: number | null;
  /** The vendor's own number, where a table gives one beside the team's part number. */
  vendorNumber?: string | null;
  /** From the app's own export: named and numbered as the app shows it, with the whole robot's quantity. */
  exported?: boolean;
}

/** What every source is read into. */
export interface Bom extends Pick<CadLink, 'documentId' | 'workspaceId' | 'elementId'> {
  /** The top assembly's name; a table has none. */
  assemblyName: string | null;
  parts: BomPart[];
}

/** Starts the id that is made up for a table's row, which has none from CAD. */
export const ROW_ID_PREFIX = 'row:';

export const isFromTable = ({ cadPartId }: Pick<BomPart, 'cadPartId'>): boolean =>
  cadPartId.startsWith(ROW_ID_PREFIX);

/** Equal for values that differ only in letter case. */
export const keyOf = (...values: (string | number | null)[]): string => values.join('\n').toLowerCase();

const DEFAULT_NAME = /^(composite )?(part|body|component|assembly|surface) ?\d*( ?[<(]\d+[>)])?$/i;

export const isDefaultName = (name: string): boolean => DEFAULT_NAME.test(name);

/** A name that CAD made up ("Part 1"), with no real number beside it, says nothing about which part this is. */
export const hasDefaultName = ({ name, partNumber }: PartDetails): boolean =>
  isDefaultName(name) && (!partNumber || isDefaultName(partNumber));

/**
 * Equal for rows under different parents that are one part. With no part number to go by, everything
 * else must agree. Null for a part with a default name.
 */
export function samePartKey(part: PartDetails): string | null {
  const { name, partNumber, description, material } = part;
  if (hasDefaultName(part)) return null;
  return partNumber ? keyOf(name, partNumber) : keyOf(name, null, description, material);
}
