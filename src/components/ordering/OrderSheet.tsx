import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import type { CutList } from '@/domain/inventory/inventory';
import { formatCents } from '@/domain/inventory/money';
import {
  byVendor,
  describeAmount,
  describeCost,
  describePrice,
  UNLISTED_HEADING,
  type Order,
} from '@/domain/inventory/order';
import { describeCuts } from '@/domain/inventory/toBuy';

interface Props {
  order: Order;
  onExport: () => void;
  onClose: () => void;
}

const withCuts = (detail: string, cutList?: CutList | null): string =>
  [detail, cutList && `For ${describeCuts(cutList)}`].filter(Boolean).join('\n');

/** The list to buy, as the export has it. */
export function OrderSheet({ order, onExport, onClose }: Props): ReactElement {
  return (
    <Sheet
      title="To buy"
      onClose={onClose}
      footer={<Button label="Export list" icon={Share} className="mt-3" onPress={onExport} />}
    >
      <Text tone="muted">Total: {describeCost(order)}</Text>
      {byVendor(order).map(({ name, order: { lines } }) => (
        <Section key={name} label={name}>
          <RowGroup>
            {lines.map((line) => (
              <ListRow
                key={line.listing.id}
                title={`${describeAmount(line)} × ${line.name}`}
                detail={withCuts(joinDetails(line.listing.sku, describePrice(line.listing)), line.cutList)}
                trailing={
                  line.costCents !== null && <Text variant="smallStrong">{formatCents(line.costCents)}</Text>
                }
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {order.unlisted.length > 0 && (
        <Section label={UNLISTED_HEADING}>
          <RowGroup>
            {order.unlisted.map(({ name, toBuy, partNumber, vendor, cutList }, index) => (
              <ListRow
                key={index}
                title={`${toBuy} × ${name}`}
                detail={withCuts(joinDetails(vendor, partNumber), cutList)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
