import { memo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from './palette';
import { usePalette } from './theme';

export type Glyph = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

interface Props {
  as: Glyph;
  tone?: Tone;
  size?: number;
  /** Only for an icon that says something its neighbours don't. */
  label?: string;
}

export const Icon = memo(function Icon({ as: Drawing, tone = 'ink', size = 20, label }: Props): ReactElement {
  const spoken = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...spoken}>
      <Drawing color={usePalette()[tone]} size={size} />
    </View>
  );
});
