import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import { useRowFacts } from '@/src/hooks/bom/useRowFacts';
import { AttentionBadges } from '../part/badges';
import { distinctNumber } from '../part/distinctNumber';
import { RowBadges, RowFrame, type RowProps } from './RowFrame';

export const BomRow = memo(function BomRow(props: RowProps): ReactElement {
  const { part } = props;
  const { stepName, machineName, holderName, isUnplanned } = useRowFacts(part);
  const quantity = `×${part.quantity}${part.subsystemIds.length > 1 ? ' on the whole robot' : ''}`;
  const work = joinDetails(
    stepName && `Next: ${stepName}`,
    isUnplanned && 'No steps yet',
    machineName,
    holderName,
  );
  return (
    <RowFrame {...props} pictureSize={44} className="py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{part.name}</Text>
        <Text variant="small" tone="muted">
          {joinDetails(distinctNumber(part), quantity, part.material)}
        </Text>
        {work ? <Text variant="small">{work}</Text> : null}
        <View className="flex-row flex-wrap items-center gap-1.5 pt-0.5">
          <RowBadges part={part} />
          <AttentionBadges part={part} />
        </View>
      </View>
    </RowFrame>
  );
});
