import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { CLASSIFICATION_LABELS } from '@/domain/parts/parts';
import type { PartView } from '@/src/sync/teamView';
import { PriorityBadge, QueuedClock, RemovedBadge, StatusBadge } from '../part/badges';
import { Thumbnail } from '../part/Thumbnail';

export interface RowProps {
  part: PartView;
  /** A subsystem's rows join into one card. */
  first: boolean;
  last: boolean;
  /** Undefined unless parts are being selected. */
  selected: boolean | undefined;
  onPress: (partId: string) => void;
}

const frameStyle = tva({
  base: 'flex-row items-center gap-3 border-x border-b border-hairline bg-card px-4 active:bg-sunken',
  variants: { first: { true: 'rounded-t-2xl border-t' }, last: { true: 'rounded-b-2xl' } },
});

/** What a phone's row and a table's share: it opens or ticks its part, and leads with a picture or a tick box. */
export function RowFrame(
  props: PropsWithChildren<RowProps & { pictureSize: number; className: string }>,
): ReactElement {
  const { part, first, last, selected, onPress, pictureSize, className, children } = props;
  return (
    <Pressable
      testID={`bom-${part.partNumber}`}
      role={selected === undefined ? 'link' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(part.id)}
      className={frameStyle({ first, last, className })}
    >
      {selected === undefined ? (
        <Thumbnail mediaKey={part.thumbnailKey} size={pictureSize} />
      ) : (
        <View style={{ width: pictureSize }} className="items-center">
          <Icon as={selected ? SquareCheck : Square} tone={selected ? 'ink' : 'muted'} size={24} />
        </View>
      )}
      {children}
    </Pressable>
  );
}

export function RowBadges({ part }: Pick<RowProps, 'part'>): ReactElement {
  return (
    <>
      <StatusBadge status={part.status} />
      {part.classification !== 'custom' && <Badge label={CLASSIFICATION_LABELS[part.classification]} />}
      <PriorityBadge priority={part.priority} />
      <RemovedBadge part={part} />
      {part.queued && <QueuedClock />}
    </>
  );
}
