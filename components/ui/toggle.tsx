import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';

const trackStyle = tva({
  base: 'w-12 rounded-full p-0.5',
  variants: { on: { true: 'items-end bg-primary', false: 'items-start bg-outline' } },
});

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center justify-between gap-3 active:opacity-70"
    >
      <Text className="shrink font-medium">{label}</Text>
      <View className={trackStyle({ on: value })}>
        <View className="h-6 w-6 rounded-full bg-on-primary" />
      </View>
    </Pressable>
  );
}
