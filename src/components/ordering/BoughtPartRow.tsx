import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, type SoftTone } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import { productNameOf } from '@/domain/inventory/demand';
import type { InventoryItem } from '@/domain/inventory/inventory';
import { fitOf, lengthOf, type Fit } from '@/domain/inventory/lengths';
import { describeListing } from '@/domain/inventory/order';
import type { Part } from '@/domain/parts/parts';
import { useMatch } from '@/src/hooks/ordering/useMatch';
import { useTeamView } from '@/src/stores/team';
import { StatusBadge } from '../part/badges';
import { LINK_STATUS_LABELS, linkStatus, type LinkStatus } from './linkStatus';

const TONES: Record<LinkStatus, SoftTone> = {
  unmatched: 'waiting',
  auto: 'progress',
  confirmed: 'done',
  manual: 'done',
  item: 'done',
};

const LENGTH_NOTES: Partial<Record<Fit, string>> = {
  cut: 'The part is cut from this.',
  another: 'This is another length than the part.',
  tooLong: 'Too short for the part, so To buy lists the part by itself.',
};

interface Props {
  part: Part;
  item: InventoryItem | undefined;
  onMatch: (part: Part) => void;
}

export const BoughtPartRow = memo(function BoughtPartRow({ part, item, onMatch }: Props): ReactElement {
  const link = useTeamView((view) => view.catalogLinks.get(part.id));
  const listing = useTeamView((view) => view.catalogItems.get(link?.catalogItemId ?? ''));
  const robotName = useTeamView(({ robots }) => robots.size > 1 && robots.get(part.robotId)?.name);
  const linking = useMatch(part.id);
  const status = linkStatus(link, Boolean(item));
  const lengthNote = item && LENGTH_NOTES[fitOf(lengthOf(part), productNameOf(item, listing))];
  const verb = item ? 'Change' : 'Match';

  return (
    <Card flush role="group" aria-label={part.name} className="gap-3 p-4">
      <View>
        <Text variant="strong">{part.name}</Text>
        <Text variant="small" tone="muted">
          {joinDetails(part.partNumber, `Qty ${part.quantity}`, robotName)}
        </Text>
      </View>
      {part.blocked && <StatusBadge status="blocked" />}
      {item && (
        <View className="rounded-xl bg-sunken px-3 py-2">
          <Text variant="smallStrong">{listing?.name ?? item.name}</Text>
          <Text variant="small" tone="muted">
            {listing ? describeListing(listing) : `${item.onHand} on hand`}
          </Text>
          {lengthNote && <Text variant="small">{lengthNote}</Text>}
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="grow">
          <Badge label={LINK_STATUS_LABELS[status]} tone={TONES[status]} />
        </View>
        {link && !link.confirmed && (
          <Button
            label="Confirm"
            spokenLabel={`Confirm ${part.name}`}
            icon={Check}
            variant="outline"
            size="small"
            guarded={link.catalogItemId}
            busy={linking.isPending}
            onPress={() => linking.mutate({ to: 'listing', id: link.catalogItemId })}
          />
        )}
        <Button
          label={verb}
          spokenLabel={`${verb} ${part.name}`}
          variant="quiet"
          size="small"
          onPress={() => onMatch(part)}
        />
      </View>
    </Card>
  );
});
