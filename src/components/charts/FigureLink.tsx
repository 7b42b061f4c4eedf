import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';

/** A figure that opens what it counts. One with nothing to open keeps the same width. */
export function FigureLink({ onPress, children }: PropsWithChildren<{ onPress?: () => void }>): ReactElement {
  return (
    <Pressable
      role="link"
      disabled={!onPress}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 py-1.5 active:opacity-70"
    >
      <View className="flex-1">{children}</View>
      <View className="-mr-1 w-5">{onPress && <Icon as={ChevronRight} tone="muted" />}</View>
    </Pressable>
  );
}
