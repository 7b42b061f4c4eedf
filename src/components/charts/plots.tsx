// The only module that imports victory, which is large. Reach it through `Plot`, never by a static import.
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { VictoryArea, VictoryAxis, VictoryBar, VictoryChart, VictoryScatter } from 'victory-native';
import type { Tone } from '@/components/ui/palette';
import { usePalette } from '@/components/ui/theme';

export interface Size {
  width: number;
  height: number;
}

/** One bar that fills `share` of the width. */
export function BarPlot({ share, tone, ...size }: Size & { share: number; tone: Tone }): ReactElement {
  return (
    <VictoryBar
      {...size}
      horizontal
      padding={0}
      domain={{ x: [0, 2], y: [0, 1] }}
      data={[{ x: 1, y: share }]}
      barWidth={size.height}
      cornerRadius={{ top: Math.min(size.height, share * size.width) / 2 }}
      style={{ data: { fill: usePalette()[tone] } }}
    />
  );
}

export interface Point {
  label: string;
  value: number;
}

const WIDTH_PER_LABEL = 64;
// The faces that react-native-web gives all other text.
const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif',
  default: 'System',
});

/** Whole numbers at even steps, such as days. */
export function LinePlot({ points, ...size }: Size & { points: readonly Point[] }): ReactElement {
  const palette = usePalette();
  const data = points.map(({ value }, index) => ({ x: index, y: value }));
  const last = data.length - 1;
  const stride = Math.ceil(data.length / Math.max(2, Math.floor(size.width / WIDTH_PER_LABEL)));
  const tickLabels = { fill: palette.muted, fontSize: 12, fontFamily: FONT_FAMILY, padding: 8 };
  // At least 4, so that no tick falls between whole numbers.
  const top = Math.max(4, ...data.map(({ y }) => y));

  return (
    <VictoryChart
      {...size}
      padding={{ top: 10, right: 22, bottom: 28, left: 16 + 7 * top.toLocaleString('en-US').length }}
      domain={{ x: last > 0 ? [0, last] : [-1, 1], y: [0, top * 1.05] }}
    >
      <VictoryAxis
        dependentAxis
        crossAxis={false}
        tickCount={4}
        axisValue={last > 0 ? undefined : -1}
        tickFormat={(value: number) => value.toLocaleString('en-US')}
        style={{ axis: { stroke: 'none' }, grid: { stroke: palette.hairline }, tickLabels }}
      />
      <VictoryAxis
        crossAxis={false}
        tickValues={data.map(({ x }) => x).filter((x) => (last - x) % stride === 0)}
        tickFormat={(index: number) => points[index]?.label ?? ''}
        style={{ axis: { stroke: palette.outline }, grid: { stroke: 'none' }, tickLabels }}
      />
      {last > 0 && (
        <VictoryArea
          data={data}
          style={{
            data: { fill: palette.progress, fillOpacity: 0.12, stroke: palette.progress, strokeWidth: 2.5 },
          }}
        />
      )}
      <VictoryScatter data={data.slice(-1)} size={4} style={{ data: { fill: palette.progress } }} />
    </VictoryChart>
  );
}
