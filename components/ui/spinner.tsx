import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Tone } from './palette';
import { usePalette } from './theme';

export function Spinner({ tone = 'muted' }: { tone?: Tone }): ReactElement {
  return <ActivityIndicator aria-label="Working" color={usePalette()[tone]} />;
}
