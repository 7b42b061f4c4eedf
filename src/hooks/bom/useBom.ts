import { useMemo, useState } from 'react';
import { arrangeBom, filterBom, NO_FACETS, partIdsIn, type Bom, type Facets } from '@/domain/parts/bom';
import type { Subsystem } from '@/domain/parts/robots';
import { useTeamView } from '@/src/stores/team';
import { useAllParts } from '../part/useAllParts';

export interface BomView {
  /** The robot has no parts at all, not even removed ones. */
  isEmpty: boolean;
  /** How often another screen has set the filters. */
  timesAsked: number;
  /** Those with parts, whatever the filters. */
  subsystems: Subsystem[];
  shown: Bom;
  shownIds: ReadonlySet<string>;
  search: string;
  setSearch: (search: string) => void;
  facets: Facets;
  setFacets: (facets: Facets) => void;
  /** Clears the search and every other filter. */
  showOnly: (facets: Partial<Facets>) => void;
}

/** A robot's parts from the offline copy, searched and filtered. Each new `asked` replaces the search and filters. */
export function useBom(robotId: string, asked: Partial<Facets> | undefined): BomView {
  const parts = useAllParts();
  const teamSubsystems = useTeamView((view) => view.subsystems);
  const [search, setSearch] = useState('');
  const [facets, setFacets] = useState(NO_FACETS);
  const showOnly = (only: Partial<Facets>): void => {
    setSearch('');
    setFacets({ ...NO_FACETS, ...only });
  };
  const [lastAsked, setLastAsked] = useState<Partial<Facets>>();
  const [timesAsked, setTimesAsked] = useState(0);
  if (asked && asked !== lastAsked) {
    setLastAsked(asked);
    setTimesAsked(timesAsked + 1);
    showOnly(asked);
  }

  const bom = useMemo(
    () => arrangeBom(robotId, teamSubsystems.values(), parts.values()),
    [robotId, teamSubsystems, parts],
  );
  const subsystems = useMemo(() => bom.sections.map(({ subsystem }) => subsystem), [bom]);
  const shown = useMemo(() => filterBom(bom, search, facets), [bom, search, facets]);
  const shownIds = useMemo(() => partIdsIn(shown), [shown]);
  const isEmpty = bom.sections.length + bom.removed.length === 0;
  return { isEmpty, timesAsked, subsystems, shown, shownIds, search, setSearch, facets, setFacets, showOnly };
}
