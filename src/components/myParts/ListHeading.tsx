import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SectionLabel, Text } from '@/components/ui/text';
import type { Listing } from '@/src/hooks/myParts/holdPlaces';

const TITLES: Record<Listing, string> = {
  ready: 'Ready for you',
  open: 'Open to anyone',
  waiting: 'Waiting',
  finished: 'Finished',
  today: 'Marked today',
};

interface Props {
  listing: Listing;
  count: number;
  /** Given for a group that folds away. */
  fold?: { open: boolean; toggle: () => void };
}

/** `children` stand at its far end. */
export function ListHeading({ listing, count, fold, children }: PropsWithChildren<Props>): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
      {fold ? (
        <Pressable
          role="button"
          aria-expanded={fold.open}
          onPress={fold.toggle}
          className="min-h-11 grow flex-row items-center gap-1 active:opacity-70"
        >
          <Text variant="label" tone="muted">
            {TITLES[listing]} · {count}
          </Text>
          <Icon as={fold.open ? ChevronUp : ChevronDown} tone="muted" />
        </Pressable>
      ) : (
        <SectionLabel className="py-2">{TITLES[listing]}</SectionLabel>
      )}
      {children}
    </View>
  );
}
