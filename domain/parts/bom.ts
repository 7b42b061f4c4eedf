import { searchable, searchFor, type Searchable } from '../common/search';
import { byPartNumber, type Classification, type Part, type PartStatus } from './parts';
import type { Subsystem } from './robots';

/** Null lets everything through. */
export interface Facets {
  subsystemId: string | null;
  status: PartStatus | null;
  priority: number | null;
  classification: Classification | null;
}

export const NO_FACETS: Facets = { subsystemId: null, status: null, priority: null, classification: null };

export interface BomSection {
  subsystem: Subsystem;
  entries: { part: Part; searchText: Searchable }[];
}

/** A robot's parts under each subsystem that uses them. Sorts and folds once, so that a keystroke only filters. */
export function arrangeBom(
  robotId: string,
  subsystems: Iterable<Subsystem>,
  parts: Iterable<Part>,
): BomSection[] {
  const sections = new Map<string, BomSection>();
  for (const subsystem of subsystems) sections.set(subsystem.id, { subsystem, entries: [] });
  for (const part of [...parts].filter((one) => one.robotId === robotId).sort(byPartNumber)) {
    const entry = { part, searchText: searchable(part.name, part.partNumber, part.cadPartNumber) };
    for (const id of part.subsystemIds) sections.get(id)?.entries.push(entry);
  }
  return [...sections.values()]
    .filter(({ entries }) => entries.length > 0)
    .sort((a, b) => a.subsystem.name.localeCompare(b.subsystem.name, 'en', { numeric: true }));
}

/** A part matches a search that has each of its words, in any order, in the part's name or numbers. */
export function filterBom(sections: readonly BomSection[], search: string, facets: Facets): BomSection[] {
  const matches = searchFor(search);
  const chosen = (['status', 'priority', 'classification'] as const).filter(
    (facet) => facets[facet] !== null,
  );
  return sections
    .filter(({ subsystem }) => facets.subsystemId === null || subsystem.id === facets.subsystemId)
    .map(({ subsystem, entries }) => ({
      subsystem,
      entries: entries.filter(
        ({ part, searchText }) =>
          chosen.every((facet) => part[facet] === facets[facet]) && matches(searchText),
      ),
    }))
    .filter(({ entries }) => entries.length > 0);
}

/** Each part once, though a shared one is listed several times. */
export const partIdsIn = (sections: readonly BomSection[]): Set<string> =>
  new Set(sections.flatMap(({ entries }) => entries.map(({ part }) => part.id)));
