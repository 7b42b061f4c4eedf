import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

/** The label over a section that folds away. */
export function FoldHeading(props: { label: string; open: boolean; toggle: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-expanded={props.open}
      onPress={props.toggle}
      className="min-h-11 grow flex-row items-center gap-1 active:opacity-70"
    >
      <Text variant="label" tone="muted" className="shrink">
        {props.label}
      </Text>
      <Icon as={props.open ? ChevronUp : ChevronDown} tone="muted" />
    </Pressable>
  );
}
