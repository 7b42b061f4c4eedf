import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FoldHeading } from '@/components/ui/fold-heading';
import { ListPage } from '@/components/ui/page';
import { SectionLabel } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import type { Bom, BomEntry } from '@/domain/parts/bom';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import type { BomView } from '@/src/hooks/bom/useBom';
import { positionKey, useGrowingList } from '@/src/hooks/common/useGrowingList';
import { BomRow } from './BomRow';
import { TableRow } from './BomTable';
import { useIsTable } from './layout';
import type { RowProps } from './RowFrame';

type Line = { heading: string; folds?: true } | Pick<RowProps, 'part' | 'first' | 'last'>;

interface Props {
  bom: BomView;
  /** Null unless parts are being selected. */
  selectedIds: ReadonlySet<string> | null;
  onPressPart: (partId: string) => void;
  header: ReactElement;
  empty: ReactElement;
  footer: ReactNode;
}

const headingOf = (name: string, entries: BomEntry[]): string =>
  `${name} · ${counted(entries.length, 'part')}`;

const rowsOf = (entries: BomEntry[]): Line[] =>
  entries.map(({ part }, index) => ({ part, first: index === 0, last: index === entries.length - 1 }));

function linesOf({ sections, removed }: Bom, removedAre: 'hidden' | 'folded' | 'open'): Line[] {
  const lines = sections.flatMap(({ subsystem, entries }): Line[] => [
    { heading: headingOf(subsystem.name, entries) },
    ...rowsOf(entries),
  ]);
  if (removed.length === 0 || removedAre === 'hidden') return lines;
  return lines.concat(
    { heading: headingOf('Removed from CAD', removed), folds: true },
    removedAre === 'open' ? rowsOf(removed) : [],
  );
}

const SCREENFUL = { list: 10, table: 26 };

/** The whole width of the screen, under a toolbar and column headings that stay in view. */
const TABLE_PAGE = { contentContainerClassName: 'grow px-5 pb-5', stickyHeaderIndices: [0] };

export function BomList({ bom, selectedIds, onPressPart, header, empty, footer }: Props): ReactElement {
  const { shown, search, facets } = bom;
  const isTable = useIsTable();
  // A search opens the removed parts that it finds.
  const [fold, setFold] = useState({ search: '', open: false });
  const open = fold.search === search ? fold.open : search !== '';
  const removedAre = selectedIds ? 'hidden' : open ? 'open' : 'folded';
  const allLines = useMemo(() => linesOf(shown, removedAre), [shown, removedAre]);
  const list = useGrowingList(
    allLines,
    JSON.stringify([search, facets]),
    SCREENFUL[isTable ? 'table' : 'list'],
  );

  const renderLine = useCallback(
    ({ item }: { item: Line }): ReactElement => {
      const Row = isTable ? TableRow : BomRow;
      if ('part' in item)
        return <Row {...item} selected={selectedIds?.has(item.part.id)} onPress={onPressPart} />;
      if (item.folds)
        return (
          <FoldHeading label={item.heading} open={open} toggle={() => setFold({ search, open: !open })} />
        );
      return <SectionLabel className={isTable ? 'pb-1.5 pt-3' : 'pb-2 pt-4'}>{item.heading}</SectionLabel>;
    },
    [isTable, selectedIds, onPressPart, search, open],
  );
  return (
    <ListPage
      {...list}
      {...(isTable && TABLE_PAGE)}
      keyExtractor={positionKey}
      renderItem={renderLine}
      ItemSeparatorComponent={null}
      ListHeaderComponentStyle={null}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      footer={footer}
      onRefresh={pullToRefresh}
    />
  );
}
