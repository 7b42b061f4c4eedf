import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type * as Plots from './plots';

let loaded: typeof Plots | undefined;

interface Props {
  height: number;
  className?: string;
  children: (plots: typeof Plots, size: Plots.Size) => ReactNode;
}

/**
 * Room for a drawing, filled once the chart library has loaded. Decorative: its figures are always written
 * beside it, so if the library can't load it gives the room back, and the next one to mount tries again.
 */
export function Plot({ height, className, children }: Props): ReactElement | null {
  const [plots, setPlots] = useState<typeof Plots | 'failed' | undefined>(loaded);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    import('./plots').then(
      (module) => setPlots((loaded = module)),
      () => setPlots('failed'),
    );
  }, []);

  if (plots === 'failed') return null;
  return (
    <View
      aria-hidden
      testID="plot"
      // Victory claims every touch, which would stop the page from scrolling.
      style={{ height, pointerEvents: 'none' }}
      className={className}
      // A hidden screen measures 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {plots && width > 0 && children(plots, { width, height })}
    </View>
  );
}
