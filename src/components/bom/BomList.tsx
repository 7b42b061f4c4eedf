import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { ListPage } from '@/components/ui/page';
import { SectionLabel } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import type { BomSection } from '@/domain/parts/bom';
import type { Part } from '@/domain/parts/parts';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { positionKey, useGrowingList } from '@/src/hooks/common/useGrowingList';
import { BomRow } from './BomRow';

type Line = { heading: string } | { part: Part; first: boolean; last: boolean };

interface Props {
  sections: readonly BomSection[];
  /** Changes with the search and filters, which starts the list over. */
  query: string;
  /** Null unless parts are being selected. */
  selectedIds: ReadonlySet<string> | null;
  onPressPart: (partId: string) => void;
  header: ReactElement;
  empty: ReactElement;
  footer: ReactNode;
}

const linesOf = ({ subsystem, entries }: BomSection): Line[] => [
  { heading: `${subsystem.name} · ${counted(entries.length, 'part')}` },
  ...entries.map(({ part }, index) => ({ part, first: index === 0, last: index === entries.length - 1 })),
];

const SCREENFUL = 12;

export function BomList(props: Props): ReactElement {
  const { sections, query, selectedIds, onPressPart, header, empty, footer } = props;
  const allLines = useMemo(() => sections.flatMap(linesOf), [sections]);
  const list = useGrowingList(allLines, query, SCREENFUL);
  const renderLine = useCallback(
    ({ item }: { item: Line }): ReactElement =>
      'heading' in item ? (
        <SectionLabel className="pb-2 pt-4">{item.heading}</SectionLabel>
      ) : (
        <BomRow {...item} selected={selectedIds?.has(item.part.id)} onPress={onPressPart} />
      ),
    [selectedIds, onPressPart],
  );
  return (
    <ListPage
      {...list}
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
