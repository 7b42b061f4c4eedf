import { useMemo, useState } from 'react';
import {
  arrangeBom,
  filterBom,
  NO_FACETS,
  partIdsIn,
  type BomSection,
  type Facets,
} from '@/domain/parts/bom';
import type { Subsystem } from '@/domain/parts/robots';
import { useTeamView } from '@/src/stores/team';
import { useAllParts } from '../part/useAllParts';

interface Bom {
  /** Those with parts, whatever the filters. */
  subsystems: Subsystem[];
  shown: BomSection[];
  shownIds: ReadonlySet<string>;
  search: string;
  setSearch: (search: string) => void;
  facets: Facets;
  setFacets: (facets: Facets) => void;
  showAll: () => void;
}

/** A robot's parts from the offline copy, searched and filtered. */
export function useBom(robotId: string): Bom {
  const parts = useAllParts();
  const teamSubsystems = useTeamView((view) => view.subsystems);
  const [search, setSearch] = useState('');
  const [facets, setFacets] = useState(NO_FACETS);

  const sections = useMemo(
    () => arrangeBom(robotId, teamSubsystems.values(), parts.values()),
    [robotId, teamSubsystems, parts],
  );
  const subsystems = useMemo(() => sections.map(({ subsystem }) => subsystem), [sections]);
  const shown = useMemo(() => filterBom(sections, search, facets), [sections, search, facets]);
  const shownIds = useMemo(() => partIdsIn(shown), [shown]);
  const showAll = (): void => {
    setSearch('');
    setFacets(NO_FACETS);
  };
  return { subsystems, shown, shownIds, search, setSearch, facets, setFacets, showAll };
}
