import type { ReactElement } from 'react';
import { Select } from '@/components/ui/select';
import { useChosenRobot, useRobots } from '../hooks/part/useRobots';

export function RobotSelect(): ReactElement {
  const [robot, choose] = useChosenRobot();
  const options = useRobots().map(({ id, name, season }) => ({ value: id, label: `${name} (${season})` }));
  return <Select label="Robot" options={options} value={robot?.id ?? ''} onChange={choose} />;
}
