import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useRowFacts } from '@/src/hooks/bom/useRowFacts';
import { AttentionBadges } from '../part/badges';
import { distinctNumber } from '../part/distinctNumber';
import { HAS_MOUSE } from './layout';
import { RowBadges, RowFrame, type RowProps } from './RowFrame';

const PICTURE_SIZE = 24;

/** Each column's width, by its heading. */
const COLUMNS = {
  Part: 'flex-[8]',
  Number: 'flex-[4]',
  Qty: 'w-16',
  Material: 'flex-[5]',
  'Next step': 'flex-[5]',
  'Who has it': 'flex-[4]',
  Status: 'w-44',
};

export function ColumnHeadings(): ReactElement {
  return (
    <View className="flex-row gap-3 border-x border-transparent px-4 pb-1.5">
      <View style={{ width: PICTURE_SIZE }} />
      {Object.entries(COLUMNS).map(([heading, width]) => (
        <Text key={heading} variant="caption" className={width}>
          {heading}
        </Text>
      ))}
    </View>
  );
}

export const TableRow = memo(function TableRow(props: RowProps): ReactElement {
  const { part } = props;
  const { stepName, machineName, holderName, isUnplanned } = useRowFacts(part);
  return (
    <RowFrame {...props} pictureSize={PICTURE_SIZE} className={HAS_MOUSE ? 'py-[3px]' : 'min-h-11 py-1'}>
      <View className={`${COLUMNS.Part} flex-row flex-wrap items-center gap-x-2 gap-y-0.5`}>
        <Text variant="smallStrong" className="shrink">
          {part.name}
        </Text>
        <AttentionBadges part={part} />
      </View>
      <Text variant="small" tone="muted" numberOfLines={1} className={COLUMNS.Number}>
        {distinctNumber(part)}
      </Text>
      <Cell width={COLUMNS.Qty} text={`×${part.quantity}`} aside={part.subsystemIds.length > 1 && ' total'} />
      <Cell width={COLUMNS.Material} text={part.material} />
      <Cell
        width={COLUMNS['Next step']}
        text={stepName}
        aside={isUnplanned ? 'No steps yet' : machineName && ` · ${machineName}`}
      />
      <Cell width={COLUMNS['Who has it']} text={holderName} />
      <View className={`${COLUMNS.Status} flex-row flex-wrap items-center gap-1`}>
        <RowBadges part={part} />
      </View>
    </RowFrame>
  );
});

function Cell(props: { width: string; text?: string | null; aside?: string | false | null }): ReactElement {
  return (
    <Text variant="small" className={props.width}>
      {props.text}
      {props.aside ? (
        <Text variant="small" tone="muted">
          {props.aside}
        </Text>
      ) : null}
    </Text>
  );
}
