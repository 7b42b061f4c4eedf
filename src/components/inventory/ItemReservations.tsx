import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import type { CountedItem } from '@/domain/inventory/inventory';
import { reservedFor } from '@/domain/inventory/stock';
import { useRobots } from '@/src/hooks/part/useRobots';
import { ReservationSheet } from './ReservationSheet';

export function ItemReservations({ item }: { item: CountedItem }): ReactElement | null {
  const robots = useRobots();
  const [sheet, setSheet] = useState<{ releaseFrom?: string } | null>(null);
  if (robots.length === 0) return null;

  const holders = robots.filter(({ id }) => reservedFor(item, id) > 0);
  return (
    <Section label="Reservations">
      {holders.length > 0 && (
        <RowGroup>
          {holders.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              detail={`${reservedFor(item, id)} reserved`}
              trailing={
                <Button
                  label="Release"
                  spokenLabel={`Release from ${name}`}
                  variant="quiet"
                  size="small"
                  onPress={() => setSheet({ releaseFrom: id })}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Button label="Reserve for a robot" variant="quiet" onPress={() => setSheet({})} />
      {sheet && <ReservationSheet item={item} {...sheet} onClose={() => setSheet(null)} />}
    </Section>
  );
}
