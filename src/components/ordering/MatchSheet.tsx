import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SearchInput } from '@/components/ui/search-input';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { SectionLabel, Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import { orderNumberOf } from '@/domain/inventory/demand';
import type { InventoryItem } from '@/domain/inventory/inventory';
import type { Part } from '@/domain/parts/parts';
import { useItemsByPart } from '@/src/hooks/inventory/useStock';
import { useLikelyItems } from '@/src/hooks/ordering/useLikelyItems';
import { useMatch, useStockLeftBehind, type MatchChoice } from '@/src/hooks/ordering/useMatch';
import { ListingResults } from './ListingResults';
import { ListingSheet } from './ListingSheet';

interface Props {
  part: Part;
  onClose: () => void;
}

export function MatchSheet({ part, onClose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const [asking, setAsking] = useState<MatchChoice | null>(null);
  const current = useItemsByPart().get(part.id);
  const leftBehind = useStockLeftBehind(part.id);
  const ownItems = useLikelyItems(part, search);
  const matching = useMatch(part.id);

  const isCurrent = ({ to, id }: MatchChoice): boolean =>
    id === (to === 'listing' ? current?.catalogItemId : current?.id);
  const save = (choice: MatchChoice): void => {
    if (!matching.isPending) matching.mutate(choice, { onSuccess: onClose });
  };
  const choose = (choice: MatchChoice): void => {
    setAdding(false);
    if (leftBehind && !isCurrent(choice) && !choice.leaveStock) setAsking(choice);
    else save(choice);
  };
  const trailingOf = (choice: MatchChoice): ReactElement | false =>
    matching.isPending && matching.variables.id === choice.id ? (
      <Spinner />
    ) : (
      isCurrent(choice) && <Badge label="Current" tone="done" />
    );

  if (adding)
    return (
      <ListingSheet forPart={part} onAdded={({ id }) => choose({ to: 'listing', id })} onClose={onClose} />
    );
  if (asking && leftBehind) {
    const answer = (leaveStock: boolean): void => save({ ...asking, leaveStock });
    return (
      <StockQuestion
        item={leftBehind}
        part={part}
        busy={matching.isPending}
        onAnswer={answer}
        onClose={() => setAsking(null)}
      />
    );
  }
  return (
    <Sheet
      title="Match this part"
      onClose={onClose}
      footer={
        <View className="flex-row gap-3 pt-3">
          {current && (
            <Button
              label="Unlink"
              variant="danger"
              className="flex-1"
              guarded
              busy={matching.isPending && matching.variables.to === 'nothing'}
              onPress={() => choose({ to: 'nothing', leaveStock: !current.catalogItemId })}
            />
          )}
          <Button label="Add new item" variant="quiet" className="flex-1" onPress={() => setAdding(true)} />
        </View>
      }
    >
      <Text tone="muted">{joinDetails(part.name, orderNumberOf(part), part.vendor)}</Text>
      <SearchInput label="Search the catalog" value={search} onChange={setSearch} />
      {/* Tall whatever it holds, so that the search field stays put while typing. */}
      <View className="min-h-[520px] gap-3">
        {ownItems.length > 0 && (
          <>
            <SectionLabel>In your inventory</SectionLabel>
            <RowGroup>
              {ownItems.map(({ id, name, onHand }) => (
                <ListRow
                  key={id}
                  title={name}
                  detail={`${onHand} on hand`}
                  trailing={trailingOf({ to: 'item', id })}
                  onPress={() => choose({ to: 'item', id })}
                />
              ))}
            </RowGroup>
            <SectionLabel className="pt-2">In the catalog</SectionLabel>
          </>
        )}
        <ListingResults
          search={search}
          partId={part.id}
          trailingOf={({ id }) => trailingOf({ to: 'listing', id })}
          onChoose={({ id }) => choose({ to: 'listing', id })}
        />
      </View>
    </Sheet>
  );
}

interface QuestionProps extends Props {
  item: InventoryItem;
  busy: boolean;
  onAnswer: (leaveStock: boolean) => void;
}

function StockQuestion({ item, part, busy, onAnswer, onClose }: QuestionProps): ReactElement {
  return (
    <Sheet
      title="Does the stock go with it?"
      onClose={onClose}
      footer={
        <>
          <Button label="Yes, it is the same thing" guarded disabled={busy} onPress={() => onAnswer(false)} />
          <Button
            label="No, leave it as it is"
            variant="quiet"
            guarded
            disabled={busy}
            onPress={() => onAnswer(true)}
          />
        </>
      }
    >
      <Text tone="muted">
        {item.name} has {item.onHand} on hand, and no other part needs it. If that stock is what you use for{' '}
        {part.name}, it follows the part, with its reservations and history.
      </Text>
    </Sheet>
  );
}
