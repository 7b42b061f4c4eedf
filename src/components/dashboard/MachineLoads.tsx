import { useMemo, type ReactElement } from 'react';
import { counted } from '@/domain/common/wording';
import type { Part } from '@/domain/parts/parts';
import { stepsLeftByMachine } from '@/domain/parts/progress';
import { useMachines } from '@/src/hooks/part/useMachines';
import { BarChart } from '../charts/BarChart';

interface Props {
  parts: readonly Part[];
  onOpen: (machineId: string) => void;
}

/** The busiest machine first. */
export function MachineLoads({ parts, onOpen }: Props): ReactElement | null {
  const machines = useMachines();
  const loads = useMemo(() => stepsLeftByMachine(parts), [parts]);
  if (loads.size === 0) return null;
  const bars = machines.map(({ id, name }) => {
    const { left, ready } = loads.get(id) ?? { left: 0, ready: 0 };
    const note = left > 0 ? `${ready.toLocaleString('en-US')} ready` : undefined;
    return { id, label: name, note, value: left, figure: counted(left, 'step') };
  });
  return (
    <BarChart
      label="Steps left at each machine"
      bars={bars.sort((a, b) => b.value - a.value)}
      onOpen={onOpen}
    />
  );
}
