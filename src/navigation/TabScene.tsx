import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** On the web, other tabs only lie behind the open one: they would still be painted, and reached by the keyboard. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  return (
    <View className={`flex-1 ${useIsFocused() ? '' : 'web:[content-visibility:hidden]'}`}>{children}</View>
  );
}
