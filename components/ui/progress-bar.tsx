import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className="h-2 overflow-hidden rounded-full bg-progress-track"
    >
      <View style={{ width: `${percent}%` }} className="h-full rounded-full bg-progress" />
    </View>
  );
}
