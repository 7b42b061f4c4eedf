import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { COLUMN, ListPage } from '@/components/ui/page';
import { SectionLabel } from '@/components/ui/text';
import type { BomSection } from '@/domain/bom';
import type { Part } from '@/domain/parts';
import { pullToRefresh } from '@/src/hooks/useAction';
import { BomRow } from './BomRow';

type Line = { heading: string } | { part: Part; first: boolean; last: boolean };

interface Props {
  sections: readonly BomSection[];
  /** Null unless parts are being selected. */
  selectedIds: ReadonlySet<string> | null;
  onPressPart: (partId: string) => void;
  header: ReactElement;
  empty: ReactElement;
  footer: ReactNode;
}

const linesOf = ({ subsystem, entries }: BomSection): Line[] => [
  { heading: `${subsystem.name} · ${entries.length.toLocaleString('en-US')}` },
  ...entries.map(({ part }, index) => ({ part, first: index === 0, last: index === entries.length - 1 })),
];

/** By position, so that a keystroke refills the rows on screen, which is far cheaper than mounting new ones. */
const positionKey = (_line: Line, index: number): string => String(index);

export function BomList({ sections, selectedIds, onPressPart, header, empty, footer }: Props): ReactElement {
  const lines = useMemo(() => sections.flatMap(linesOf), [sections]);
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
      data={lines}
      keyExtractor={positionKey}
      renderItem={renderLine}
      initialNumToRender={8}
      contentContainerClassName={`${COLUMN} grow p-5`}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      footer={footer}
      onRefresh={pullToRefresh}
    />
  );
}
