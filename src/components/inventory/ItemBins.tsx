import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import type { InventoryItem } from '@/domain/inventory/inventory';
import { quantityInBin } from '@/domain/inventory/stock';
import { useBins, type NamedBin } from '@/src/hooks/inventory/useStock';
import { BinSheet } from './BinSheet';
import { MoveSheet } from './MoveSheet';

export function ItemBins({ item }: { item: InventoryItem }): ReactElement | null {
  const bins = useBins();
  const [movingFrom, setMovingFrom] = useState<NamedBin | null>(null);
  const [addingBin, setAddingBin] = useState(false);
  if (item.onHand === 0) return null;

  const holders = bins.filter(({ id }) => quantityInBin(item, id) > 0);
  return (
    <Section label="Bins">
      <RowGroup>
        {holders.map((bin) => (
          <ListRow
            key={bin.id}
            title={bin.name}
            detail={`${quantityInBin(item, bin.id)} in bin`}
            trailing={
              bins.length > 1 && (
                <Button
                  label="Move"
                  spokenLabel={`Move from ${bin.name}`}
                  variant="quiet"
                  size="small"
                  onPress={() => setMovingFrom(bin)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {bins.length === 1 && (
        <Button label="Add a bin to move stock into" variant="quiet" onPress={() => setAddingBin(true)} />
      )}
      {movingFrom && <MoveSheet item={item} from={movingFrom} onClose={() => setMovingFrom(null)} />}
      {addingBin && <BinSheet onClose={() => setAddingBin(false)} />}
    </Section>
  );
}
