import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ListPage, Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { SectionLabel, Text } from '@/components/ui/text';
import { isAssignedTo } from '@/domain/parts/status';
import { MyPartRow } from '@/src/components/myParts/MyPartRow';
import { MyPartsHeader } from '@/src/components/myParts/MyPartsHeader';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useMyPartIds, type MyPartIds } from '@/src/hooks/myParts/useMyParts';
import { useVisit } from '@/src/hooks/myParts/useVisit';
import { useAllParts } from '@/src/hooks/part/useAllParts';
import type { ScreenProps } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

export default function MyPartsScreen({ navigation }: ScreenProps<'MyParts'>): ReactElement {
  const [visit, regroup] = useVisit();
  const parts = useAllParts();
  const ids = useMyPartIds(parts, visit);
  const userId = useTeamView((view) => view.viewer.userId);
  const hasParts = useMemo(
    () => [...parts.values()].some((part) => isAssignedTo(part, userId)),
    [parts, userId],
  );
  const open = useCallback((partId: string) => navigation.navigate('PartDetail', { partId }), [navigation]);
  const refresh = useCallback(() => pullToRefresh().then(regroup), [regroup]);

  if (hasParts) return <MyPartsList ids={ids} onOpen={open} onRefresh={refresh} />;
  return (
    <Page onRefresh={refresh}>
      <EmptyState
        icon={Wrench}
        title="No parts assigned to you."
        message="A mentor can assign you some. Until then, the BOM tab has every part."
      />
    </Page>
  );
}

type Group = keyof MyPartIds;
type Item = { group: Group; partId?: string };

const TITLES: Record<Group, string> = { ready: 'Ready for you', waiting: 'Waiting', finished: 'Finished' };

interface ListProps {
  ids: MyPartIds;
  onOpen: (partId: string) => void;
  onRefresh: () => Promise<void>;
}

const MyPartsList = memo(function MyPartsList({ ids, onOpen, onRefresh }: ListProps): ReactElement {
  const [finishedShown, setFinishedShown] = useState(false);

  const items = (Object.keys(TITLES) as Group[]).flatMap((group): Item[] => {
    const partIds = group === 'finished' && !finishedShown ? [] : ids[group];
    return ids[group].length > 0 ? [{ group }, ...partIds.map((partId) => ({ group, partId }))] : [];
  });

  const renderItem = ({ item: { group, partId } }: { item: Item }): ReactElement => {
    if (partId) return <MyPartRow partId={partId} withActions={group === 'ready'} onOpen={onOpen} />;
    if (group !== 'finished') return <SectionLabel className="pt-2">{TITLES[group]}</SectionLabel>;
    return (
      <Pressable
        role="button"
        aria-expanded={finishedShown}
        onPress={() => setFinishedShown(!finishedShown)}
        className="min-h-11 flex-row items-center justify-between active:opacity-70"
      >
        <Text variant="label" tone="muted">
          {TITLES.finished} · {ids.finished.length}
        </Text>
        <Icon as={finishedShown ? ChevronUp : ChevronDown} tone="muted" />
      </Pressable>
    );
  };

  return (
    <ListPage
      data={items}
      keyExtractor={({ group, partId }) => partId ?? group}
      renderItem={renderItem}
      initialNumToRender={5}
      ListHeaderComponent={MyPartsHeader}
      ListEmptyComponent={
        <EmptyState
          icon={ListFilter}
          title="None of your parts match"
          message="Try another robot or machine."
        />
      }
      onRefresh={onRefresh}
    />
  );
});
