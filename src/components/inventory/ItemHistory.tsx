import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import type { StockAdjustment } from '@/domain/inventory/inventory';
import { nameOf } from '@/domain/teams/teams';
import { useStockHistory } from '@/src/hooks/inventory/useStockHistory';
import { formatMoment } from '@/src/lib/time';
import { useTeam, useTeamView } from '@/src/stores/team';
import type { ItemView } from '@/src/sync/teamView';
import { Loaded } from '../Loaded';

export function ItemHistory({ item }: { item: ItemView }): ReactElement {
  const [page, setPage] = useState(0);
  const history = useStockHistory(item.id, page);
  const offline = useTeam((state) => state.offline);
  const { refetch } = history;

  // The item changes when an adjustment lands, from this device or another.
  useEffect(() => {
    if (!offline && !item.queued) void refetch({ cancelRefetch: false });
  }, [item, offline, refetch]);

  return (
    <Section label="History">
      {offline && !history.data ? (
        <Text tone="muted">Connect to see this item’s history.</Text>
      ) : (
        <Loaded query={history}>
          {({ adjustments, more }) => (
            <>
              {adjustments.length === 0 ? (
                <Text tone="muted">Nothing yet.</Text>
              ) : (
                <RowGroup>
                  {adjustments.map((adjustment) => (
                    <AdjustmentRow key={adjustment.id} {...adjustment} />
                  ))}
                </RowGroup>
              )}
              <View className="flex-row gap-3">
                {page > 0 && (
                  <Button
                    label="Newer"
                    variant="quiet"
                    className="flex-1"
                    onPress={() => setPage(page - 1)}
                  />
                )}
                {more && (
                  <Button
                    label="Older"
                    variant="quiet"
                    className="flex-1"
                    onPress={() => setPage(page + 1)}
                  />
                )}
              </View>
            </>
          )}
        </Loaded>
      )}
    </Section>
  );
}

function AdjustmentRow({ delta, reason, userId, bins: drawn, robotId, at }: StockAdjustment): ReactElement {
  const detail = useTeamView(({ members, bins, robots }) =>
    joinDetails(
      (userId || delta !== 0) && nameOf(members, userId),
      formatMoment(at),
      ...drawn.map(({ binId, qty }) => {
        const bin = bins.get(binId);
        const owner = robots.get(bin?.robotId ?? '');
        return (
          bin &&
          `${drawn.length > 1 ? `${qty} ` : ''}${delta > 0 ? 'into' : 'from'} ${owner ? `${owner.name}’s ` : ''}${bin.label}`
        );
      }),
      robotId && robots.has(robotId) && `${delta > 0 ? 'back from' : 'for'} ${robots.get(robotId)?.name}`,
    ),
  );
  const change = (
    <Text variant="strong" tone={delta > 0 ? 'done' : 'ink'}>
      {delta > 0 ? `+${delta}` : `−${-delta}`}
    </Text>
  );
  return <ListRow title={reason} detail={detail} trailing={delta !== 0 && change} />;
}
