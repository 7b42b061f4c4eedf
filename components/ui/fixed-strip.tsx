import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Give it a `web:h-` class. A browser then lays out a change inside it without the page around it. */
export function FixedStrip({ className, ...props }: ViewProps): ReactElement {
  // A flex item is never laid out alone, hence the block around it.
  return (
    <View className="web:block">
      <View className={`web:[contain:size_layout] ${className}`} {...props} />
    </View>
  );
}
