import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Short fields side by side, or stacked where there is no room, as in the side panel. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) => (
        <View className="min-w-36 flex-1">{field}</View>
      ))}
    </View>
  );
}
