import { memo, useCallback, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import { needsAttention } from '@/domain/parts/notes';
import type { Part } from '@/domain/parts/parts';
import type { Listing } from '@/src/hooks/myParts/holdPlaces';
import { useMyPart } from '@/src/hooks/myParts/useMyPart';
import { AttentionBadges, PriorityBadge } from '../part/badges';
import { distinctNumber } from '../part/distinctNumber';
import { Thumbnail } from '../part/Thumbnail';
import { NextStepActions } from './NextStepActions';
import { HoldUp, NextStep, TodaysWork } from './rowLines';

interface Props {
  partId: string;
  listing: Listing;
  onOpen: (partId: string) => void;
}

export const MyPartRow = memo(function MyPartRow({ partId, listing, onOpen }: Props): ReactElement | null {
  const mine = useMyPart(partId);
  const open = useCallback(() => onOpen(partId), [onOpen, partId]);
  if (!mine) return null;
  const { part } = mine;
  // These keep their buttons' place even once there is nothing to press.
  const withActions = listing !== 'waiting' && listing !== 'finished';

  return (
    <Card flush testID={`part-${part.partNumber}`} className="mb-2.5">
      <Pressable
        role="link"
        onPress={open}
        className={`gap-1 px-3 pt-2.5 active:bg-sunken ${withActions ? 'pb-1.5' : 'pb-2.5'}`}
      >
        <Identity
          name={part.name}
          details={joinDetails(distinctNumber(part), part.material)}
          quantity={part.quantity}
          priority={part.priority}
          thumbnailKey={part.thumbnailKey}
        />
        {needsAttention(part) && (
          <View className="flex-row flex-wrap gap-1 py-0.5">
            <AttentionBadges part={part} />
          </View>
        )}
        {listing === 'today' && <TodaysWork part={part} />}
        <NextStep {...mine} showsPieces={!withActions} />
        {!withActions && <HoldUp {...mine} />}
      </Pressable>
      {withActions && <NextStepActions {...mine} />}
    </Card>
  );
});

type IdentityProps = Pick<Part, 'name' | 'quantity' | 'priority' | 'thumbnailKey'> & { details: string };

/** What a mark leaves as it was. */
const Identity = memo(function Identity(props: IdentityProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Thumbnail mediaKey={props.thumbnailKey} size={40} />
      <View className="flex-1">
        <Text variant="strong" className="leading-5">
          {props.name}
          {props.quantity > 1 && <Text tone="muted" className="leading-5">{` ×${props.quantity}`}</Text>}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {props.details ? (
            <Text variant="small" tone="muted" className="shrink grow basis-32">
              {props.details}
            </Text>
          ) : null}
          <PriorityBadge priority={props.priority} />
        </View>
      </View>
    </View>
  );
});
