import ListFilter from 'lucide-react-native/icons/list-filter';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ListPage, Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useGrowingList } from '@/src/hooks/common/useGrowingList';
import { useLines, type Line } from '@/src/hooks/myParts/useLines';
import { useMyParts } from '@/src/hooks/myParts/useMyParts';
import { useMyPartsFilter } from '@/src/hooks/myParts/useMyPartsFilter';
import { useVisit } from '@/src/hooks/myParts/useVisit';
import { ListHeading } from './ListHeading';
import { MyPartRow } from './MyPartRow';
import { MyPartsHeader } from './MyPartsHeader';

const NOTHING_ASSIGNED = 'No parts assigned to you.';
const SCREENFUL = 5;
/** Headings and rows bring their own space. */
const NO_GAPS = { ItemSeparatorComponent: null, ListHeaderComponentStyle: { marginTop: -8 } };

const keyOf = (line: Line): string =>
  'partId' in line ? line.partId : 'listing' in line ? line.listing : 'more';

export function MyPartsList({ onOpen }: { onOpen: (partId: string) => void }): ReactElement {
  const [visit, regroup] = useVisit();
  const { ids, summary, hasParts } = useMyParts(visit);
  const { robotId, machineId, chooseRobot, chooseMachine } = useMyPartsFilter();
  const [search, setSearch] = useState('');
  const [finished, showFinished] = useState(false);
  const [allOpen, showAllOpen] = useState(false);
  // As they stood when asked for, so that an undo or another mark moves no row.
  const [today, showToday] = useState<readonly string[] | null>(null);
  const layoutKey = [visit, robotId, machineId].join();
  const [laidOut, setLaidOut] = useState(layoutKey);
  if (laidOut !== layoutKey) {
    setLaidOut(layoutKey);
    if (today) showToday(ids.today);
  }

  const lines = useLines(ids, {
    search,
    today,
    finished,
    allOpen: allOpen || !hasParts || machineId !== null,
  });
  const list = useGrowingList(lines, search, SCREENFUL);
  const refresh = (): Promise<void> => pullToRefresh().then(regroup);
  const isFiltered = Boolean(search || robotId || machineId);

  if (!hasParts && !isFiltered && lines.length === 0 && ids.today.length === 0) {
    return (
      <Page onRefresh={refresh}>
        <EmptyState
          icon={Wrench}
          title={NOTHING_ASSIGNED}
          message="A mentor can assign you some. Until then, the BOM tab has every part."
        />
      </Page>
    );
  }

  const todayButton = (today || ids.today.length > 0) && (
    <Button
      label={today ? 'Back to my parts' : `Marked today · ${ids.today.length}`}
      variant="link"
      size="small"
      onPress={() => showToday(today ? null : ids.today)}
    />
  );
  const renderLine = ({ item: line, index }: { item: Line; index: number }): ReactElement => {
    if ('partId' in line) return <MyPartRow {...line} onOpen={onOpen} />;
    if ('moreOpen' in line)
      return (
        <Button
          label={`Show ${line.moreOpen} more`}
          variant="quiet"
          className="mb-2.5"
          onPress={() => showAllOpen(true)}
        />
      );
    const folds = line.listing === 'finished' && !search;
    return (
      <ListHeading
        {...line}
        fold={folds ? { open: finished, toggle: () => showFinished(!finished) } : undefined}
      >
        {index === 0 && todayButton}
      </ListHeading>
    );
  };
  const clearFilters = (): void => {
    setSearch('');
    chooseRobot(null);
    chooseMachine(null);
  };

  return (
    <ListPage
      {...list}
      {...NO_GAPS}
      keyExtractor={keyOf}
      renderItem={renderLine}
      ListHeaderComponent={
        <>
          <MyPartsHeader {...summary} search={search} onSearch={setSearch} />
          {!hasParts && ids.ready.length === 0 && (
            <Text tone="muted" className="pt-3">
              {NOTHING_ASSIGNED}
            </Text>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState icon={ListFilter} title={isFiltered ? 'No parts match' : 'Nothing to do right now'}>
          {isFiltered && <Button label="Show all" variant="outline" onPress={clearFilters} />}
          {todayButton}
        </EmptyState>
      }
      onRefresh={refresh}
    />
  );
}
