import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

export const SOFT_FILLS = {
  muted: 'bg-sunken',
  progress: 'bg-progress-soft',
  done: 'bg-done-soft',
  waiting: 'bg-waiting-soft',
  danger: 'bg-danger-soft',
};
export type SoftTone = keyof typeof SOFT_FILLS;

const badgeStyle = tva({
  base: 'max-w-full flex-row items-center gap-1 self-start rounded-xl px-2 py-0.5',
  variants: { tone: SOFT_FILLS },
});
const calloutStyle = tva({ base: 'flex-row gap-2 rounded-xl p-3', variants: { tone: SOFT_FILLS } });

export function Badge({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: SoftTone;
  icon?: Glyph;
}): ReactElement {
  return (
    <View className={badgeStyle({ tone })}>
      {icon && <Icon as={icon} tone={tone} size={12} />}
      <Text variant="caption" tone={tone} numberOfLines={2} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A sentence that stays on the page: a warning, or the reason that a save failed. */
export function Callout({
  tone,
  icon,
  children,
}: PropsWithChildren<{ tone: SoftTone; icon: Glyph }>): ReactElement {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} className={calloutStyle({ tone })}>
      <Icon as={icon} tone={tone} />
      <Text variant="small" tone={tone} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
