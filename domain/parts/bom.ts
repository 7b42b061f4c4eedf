import { naturalOrder } from '../common/collections';
import { searchable, searchFor, type Searchable } from '../common/search';
import { needsAttention } from './notes';
import { byPartNumber, type Classification, type Part, type PartStatus } from './parts';
import type { Subsystem } from './robots';
import { isAssignedTo, needsSteps } from './status';

const NEEDS = { steps: needsSteps, attention: needsAttention };
export type Need = keyof typeof NEEDS;
export const NEED_LABELS: Record<Need, string> = { steps: 'No steps yet', attention: 'Needs attention' };

/** Null lets everything through. */
export interface Facets {
  subsystemId: string | null;
  status: PartStatus | null;
  priority: number | null;
  classification: Classification | null;
  /** The part has a step left at this machine. */
  machineId: string | null;
  /** They design or make the part, or one of its steps. */
  personId: string | null;
  need: Need | null;
}

export const NO_FACETS: Facets = {
  subsystemId: null,
  status: null,
  priority: null,
  classification: null,
  machineId: null,
  personId: null,
  need: null,
};

export interface BomEntry {
  part: Part;
  searchText: Searchable;
}

export interface BomSection {
  subsystem: Subsystem;
  entries: BomEntry[];
}

export interface Bom {
  sections: BomSection[];
  /** Removed from CAD. These are in no section. */
  removed: BomEntry[];
}

/** A robot's parts under each subsystem that uses them. Sorts and folds once, so that a keystroke only filters. */
export function arrangeBom(robotId: string, subsystems: Iterable<Subsystem>, parts: Iterable<Part>): Bom {
  const sectionsById = new Map<string, BomSection>();
  const removed: BomEntry[] = [];
  for (const subsystem of subsystems) sectionsById.set(subsystem.id, { subsystem, entries: [] });
  for (const part of [...parts].filter((one) => one.robotId === robotId).sort(byPartNumber)) {
    const entry = {
      part,
      searchText: searchable(part.name, part.partNumber, part.cadPartNumber, part.material),
    };
    if (part.removedFromCad) removed.push(entry);
    else for (const id of part.subsystemIds) sectionsById.get(id)?.entries.push(entry);
  }
  const sections = [...sectionsById.values()]
    .filter(({ entries }) => entries.length > 0)
    .sort((a, b) => naturalOrder.compare(a.subsystem.name, b.subsystem.name));
  return { sections, removed };
}

const fits = (part: Part, { status, priority, classification, machineId, personId, need }: Facets): boolean =>
  (status === null || part.status === status) &&
  (priority === null || part.priority === priority) &&
  (classification === null || part.classification === classification) &&
  (machineId === null || part.steps.some((step) => step.machineId === machineId && step.status === 'todo')) &&
  (personId === null || isAssignedTo(part, personId)) &&
  (need === null || NEEDS[need](part));

/** A search looks in a part's name, numbers and material. Removed parts can be searched, but pass no filter. */
export function filterBom({ sections, removed }: Bom, search: string, facets: Facets): Bom {
  const matches = searchFor(search);
  const isFiltered = Object.values(facets).some((value) => value !== null);
  return {
    sections: sections
      .filter(({ subsystem }) => facets.subsystemId === null || subsystem.id === facets.subsystemId)
      .map(({ subsystem, entries }) => ({
        subsystem,
        entries: entries.filter(({ part, searchText }) => fits(part, facets) && matches(searchText)),
      }))
      .filter(({ entries }) => entries.length > 0),
    removed: isFiltered ? [] : removed.filter(({ searchText }) => matches(searchText)),
  };
}

/** Each live part once, though a shared one is listed several times. */
export const partIdsIn = ({ sections }: Bom): Set<string> =>
  new Set(sections.flatMap(({ entries }) => entries.map(({ part }) => part.id)));
