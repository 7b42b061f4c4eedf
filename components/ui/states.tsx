import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <View className="mb-2 rounded-full bg-sunken p-5">
        <Icon as={icon} tone="muted" size={32} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {children && <View className="mt-3 gap-2">{children}</View>}
    </View>
  );
}

export function Skeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      <View className="h-24 rounded-2xl bg-sunken" />
      <View className="h-24 rounded-2xl bg-sunken opacity-70" />
      <View className="h-24 rounded-2xl bg-sunken opacity-40" />
    </View>
  );
}
