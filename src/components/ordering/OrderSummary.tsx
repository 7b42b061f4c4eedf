import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import { describeCost, orderOf, orderText } from '@/domain/inventory/order';
import { toastFailure } from '@/src/hooks/api/useAction';
import { useCountedItems, usePartsToSource } from '@/src/hooks/inventory/useStock';
import { shareText } from '@/src/lib/shareText';
import { useTeamView } from '@/src/stores/team';

export function OrderSummary(): ReactElement {
  const items = useCountedItems();
  const parts = usePartsToSource();
  const links = useTeamView((view) => view.catalogLinks);
  const catalog = useTeamView((view) => view.catalogItems);
  const order = useMemo(
    () =>
      orderOf(
        items,
        catalog,
        parts.filter(({ id }) => !links.has(id)),
      ),
    [items, catalog, parts, links],
  );
  const count = order.lines.length + order.unlinked.length;
  const share = (): void => void shareText(orderText(order), 'to-buy.txt').catch(toastFailure);

  return (
    <HeroCard label="To buy">
      <Text variant="figure">{count > 0 ? counted(count, 'item') : 'Nothing'}</Text>
      {count > 0 && (
        <>
          <Text tone="muted">Total: {describeCost(order)}</Text>
          <Button label="Export list" icon={Share} className="mt-1" onPress={share} />
        </>
      )}
    </HeroCard>
  );
}
