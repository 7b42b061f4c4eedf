import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { FoldHeading } from '@/components/ui/fold-heading';
import { SectionLabel } from '@/components/ui/text';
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
        <FoldHeading label={`${TITLES[listing]} · ${count}`} {...fold} />
      ) : (
        <SectionLabel className="py-2">{TITLES[listing]}</SectionLabel>
      )}
      {children}
    </View>
  );
}
