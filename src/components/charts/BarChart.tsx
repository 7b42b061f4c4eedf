import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import type { Tone } from '@/components/ui/palette';
import { SectionLabel, Text } from '@/components/ui/text';
import { FigureLink } from './FigureLink';
import { Plot } from './Plot';

export interface Bar<Id extends string = string> {
  id: Id;
  label: string;
  value: number;
  /** The value in words, with its unit. */
  figure: string;
  note?: string;
  tone?: Tone;
}

interface Props<Id extends string> {
  label: string;
  bars: readonly Bar<Id>[];
  /** Makes each bar that isn't empty a link. */
  onOpen?: (id: Id) => void;
}

/** Each bar lies under its own label and figure, which are real text: they wrap, scale and are read out. */
export function BarChart<Id extends string>({ label, bars, onOpen }: Props<Id>): ReactElement {
  const longest = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Card>
      <SectionLabel>{label}</SectionLabel>
      <View role="list" aria-label={label} className={onOpen ? '-my-1' : 'gap-3'}>
        {bars.map(({ id, value, ...bar }) => {
          const row = <BarRow share={value / longest} {...bar} />;
          return (
            <View key={id} accessible={!onOpen} role="listitem">
              {onOpen ? (
                <FigureLink onPress={value > 0 ? () => onOpen(id) : undefined}>{row}</FigureLink>
              ) : (
                row
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const BarRow = memo(function BarRow(props: Omit<Bar, 'id' | 'value'> & { share: number }): ReactElement {
  const { label, figure, note, share, tone = 'progress' } = props;
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="small" className="flex-1">
          {label}
          {note ? (
            <Text variant="small" tone="muted">
              {` · ${note}`}
            </Text>
          ) : null}
        </Text>
        <Text variant="smallStrong">{figure}</Text>
      </View>
      <Plot height={10} className="overflow-hidden rounded-full bg-sunken">
        {({ BarPlot }, size) => share > 0 && <BarPlot {...size} share={share} tone={tone} />}
      </Plot>
    </View>
  );
});
