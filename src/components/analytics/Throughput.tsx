import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { SectionLabel, Text } from '@/components/ui/text';
import {
  describeDuration,
  processLabel,
  type Analytics,
  type MedianTime,
  type Tally,
} from '@/domain/analytics/analytics';
import { counted } from '@/domain/common/wording';
import { RECEIVED_STEP } from '@/domain/parts/parts';
import { BarChart, type Bar } from '../charts/BarChart';

const tallyBar = ({ id, name, steps }: Tally): Bar => ({
  id: id ?? '',
  label: name,
  value: steps,
  figure: counted(steps, 'step'),
});

const cycleBar = ({ type, medianMs, steps }: Analytics['cycleTimes'][number]): Bar => ({
  id: type ?? '',
  label: processLabel(type),
  note: counted(steps, 'step'),
  value: medianMs,
  figure: describeDuration(medianMs),
});

export function Throughput({
  cycleTimes,
  received,
  byMember,
  byMachine,
}: Omit<Analytics, 'burndown'>): ReactElement {
  if (byMember.length === 0) {
    return (
      <EmptyState
        icon={CalendarOff}
        title="No steps were done on these dates"
        message="Try other dates or another robot."
      />
    );
  }
  return (
    <>
      {cycleTimes.length > 0 && <BarChart label="Median cycle time" bars={cycleTimes.map(cycleBar)} />}
      {received && <VendorWait {...received} />}
      <BarChart label="Steps per member" bars={byMember.map(tallyBar)} />
      <BarChart label="Steps per machine" bars={byMachine.map(tallyBar)} />
    </>
  );
}

function VendorWait({ medianMs, steps }: MedianTime): ReactElement {
  return (
    <Card>
      <SectionLabel>Median wait for vendors</SectionLabel>
      <Text variant="figure">{describeDuration(medianMs)}</Text>
      <Text variant="small" tone="muted">
        {counted(steps, 'part')} marked {RECEIVED_STEP}
      </Text>
    </Card>
  );
}
