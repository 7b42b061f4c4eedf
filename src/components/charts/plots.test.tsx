import { render, screen } from '@testing-library/react-native';
import { Path, TSpan } from 'react-native-svg';
import { PALETTES } from '@/components/ui/palette';
import { PaletteContext } from '@/components/ui/theme';
import { BarPlot, LinePlot } from './plots';

it('labels a line’s axes in whole numbers, ending on the last day', () => {
  const points = [2, 1, 1].map((value, index) => ({ label: `Jan ${index + 8}`, value }));
  render(<LinePlot width={280} height={200} points={points} />);
  const labels = screen.UNSAFE_getAllByType(TSpan).map(({ props }) => props.children);
  expect(labels.filter((label) => typeof label === 'string')).toEqual([
    '0',
    '1',
    '2',
    '3',
    '4',
    'Jan 8',
    'Jan 9',
    'Jan 10',
  ]);
});

it('fills a bar in the theme’s colour', () => {
  render(
    <PaletteContext value={PALETTES.dark}>
      <BarPlot width={200} height={10} share={0.5} tone="done" />
    </PaletteContext>,
  );
  expect(screen.UNSAFE_getByType(Path).props.fill).toBe(PALETTES.dark.done);
});
