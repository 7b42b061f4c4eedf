import type { ReactElement } from 'react';
import { Section } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import type { CountedItem, RobotFigures } from '@/domain/inventory/inventory';
import { describeCuts } from '@/domain/inventory/toBuy';
import { useTeamView } from '@/src/stores/team';

const figure = (value: number): ReactElement => <Text variant="strong">{value.toLocaleString('en-US')}</Text>;

const describeNeed = ({ required, received, taken }: RobotFigures): string =>
  joinDetails(
    `${required} required`,
    received > 0 && `${received} Received`,
    taken > 0 && `${taken} taken from stock`,
  );

const describeHold = ({ held, received, taken }: RobotFigures, robotName = ''): string =>
  `${held} ${held === received - taken ? 'Received and not yet taken' : 'reserved beyond need'} for ${robotName}`;

/** How "To buy" comes about. */
export function ItemWorking({ item }: { item: CountedItem }): ReactElement | null {
  const robots = useTeamView((view) => view.robots);
  const { onHand, needed, held, toBuy, cutList } = item;
  if (item.required === 0) return null;

  const free = Math.max(0, onHand - held);
  const nameOf = ({ robotId }: RobotFigures): string | undefined => robots.get(robotId)?.name;
  const holds = item.robots
    .filter((robot) => robot.held > 0)
    .map((robot) => describeHold(robot, nameOf(robot)));
  const shareBars = item.robots.reduce((sum, robot) => sum + robot.needed, 0) > needed;
  return (
    <Section label={`Why ${toBuy > 0 ? toBuy : 'none'} to buy`}>
      <RowGroup>
        {item.robots
          .filter(({ required }) => required > 0)
          .map((robot) => (
            <ListRow
              key={robot.robotId}
              title={`Needed for ${nameOf(robot)}`}
              detail={describeNeed(robot)}
              trailing={figure(robot.needed)}
            />
          ))}
        <ListRow
          title="Free stock"
          detail={[`${onHand} on hand`, ...holds].join(', less ')}
          trailing={figure(free)}
        />
        <ListRow
          title="To buy"
          detail={`${needed} needed${shareBars ? ' as the robots share lengths' : ''}, less ${free} free`}
          trailing={figure(toBuy)}
        />
      </RowGroup>
      {cutList && (
        <Text variant="small" tone="muted">
          Counted in whole lengths, for {describeCuts(cutList)}.
        </Text>
      )}
    </Section>
  );
}
