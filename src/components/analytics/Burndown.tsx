import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel, Text } from '@/components/ui/text';
import type { Analytics } from '@/domain/analytics/analytics';
import { counted } from '@/domain/common/wording';
import { Plot } from '../charts/Plot';
import { dayLabel } from './ranges';

type Days = Analytics['burndown'];

export function Burndown({ days }: { days: Days }): ReactElement | null {
  const [listed, setListed] = useState(false);
  const last = days.at(-1);
  if (!last) return null;

  const doneCount = days.reduce((sum, { done }) => sum + done, 0);
  const points = days.map(({ day, remaining }) => ({ label: dayLabel(day), value: remaining }));
  return (
    <Card>
      <SectionLabel>Burndown</SectionLabel>
      <View>
        <Text tone="muted">
          <Text variant="figure">{counted(last.remaining, 'step')}</Text> left on {dayLabel(last.day)}
        </Text>
        <Text variant="small" tone="muted">
          {counted(doneCount, 'step')} done in {counted(days.length, 'day')}
        </Text>
      </View>
      <Plot height={200}>{({ LinePlot }, size) => <LinePlot {...size} points={points} />}</Plot>
      <Button
        label={listed ? 'Hide each day' : 'Show each day'}
        variant="quiet"
        size="small"
        onPress={() => setListed(!listed)}
      />
      {listed && <DayList days={days} />}
    </Card>
  );
}

function DayList({ days }: { days: Days }): ReactElement {
  return (
    <View role="list" aria-label="Each day" className="gap-2">
      {[...days].reverse().map(({ day, remaining, done }) => (
        <View key={day} accessible role="listitem" className="flex-row gap-3">
          <Text variant="small" className="flex-1">
            {dayLabel(day)}
          </Text>
          <Text variant="small" tone="muted" className="flex-1 text-right">
            {done.toLocaleString('en-US')} done
          </Text>
          <Text variant="smallStrong" className="flex-1 text-right">
            {remaining.toLocaleString('en-US')} left
          </Text>
        </View>
      ))}
    </View>
  );
}
