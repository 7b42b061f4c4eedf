import type { PartRow } from '@/server/features/parts/load';
import type { BomPart } from '../bom/bom';
import type { Candidates, Known } from './matchParts';
import type { RobotState } from './robotState';
import type { Share } from './shares';

export function candidatesFor(
  state: RobotState,
  own: Share[],
  elsewhere: Share[],
  incoming: BomPart[],
): Candidates {
  const shared = new Set(state.shares.map(({ partId }) => partId));
  const unshared = state.rows.filter((row) => !shared.has(row.id));
  const known = (row: PartRow): Known => ({ partId: row.id, listing: listingOf(state, row) });
  return {
    listed: own.filter(({ present }) => present),
    former: [...own.filter(({ present }) => !present), ...unshared.filter((row) => row.cadPartId).map(known)],
    elsewhere,
    byHand: unshared.filter((row) => !row.cadPartId).map(known),
    shown: shownParts(state, incoming),
  };
}

/** None unless an export is coming in. */
export function shownParts(state: RobotState, incoming: BomPart[]): Known[] {
  const live = incoming[0]?.exported ? state.rows.filter((row) => !row.removedFromCad) : [];
  return live.map((row) => ({
    partId: row.id,
    listing: { ...listingOf(state, row), name: row.name, partNumber: row.partNumber },
  }));
}

/** A part from the CAD values that it kept, or as it was added by hand. */
function listingOf({ subsystemNames }: RobotState, row: PartRow): BomPart {
  return {
    cadPartId: row.cadPartId ?? '',
    name: row.cadName ?? row.name,
    partNumber: row.cadPartId ? row.cadPartNumber : row.partNumber,
    description: row.description,
    vendor: row.vendor,
    material: row.cadMaterial,
    classification: row.cadClassification ?? row.classification,
    quantity: row.cadQuantity ?? row.quantity,
    lengthInches: row.lengthInches,
    subsystems: (JSON.parse(row.subsystemIds) as string[]).map((id) => ({
      name: subsystemNames.get(id) ?? null,
      cadElementId: null,
    })),
    model: null,
  };
}
