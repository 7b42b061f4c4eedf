import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { MOST_PAIRS, type BomPreview, type Pairs } from '@/domain/cad/bomPreview';
import { describePart } from '../PartChangeLists';
import { Entry, ShortList } from '../ShortList';

interface Props {
  preview: BomPreview;
  pairs: Pairs;
  onPair: (removedId: string, addedIndex: number | null) => void;
}

/** Lets a part with work on it, which the file would remove, become one that the file would add. */
export function PairChooser({ preview: { added, removed }, pairs, onPair }: Props): ReactElement | null {
  if (added.length === 0) return null;
  const taken = new Set(Object.values(pairs));
  const isFull = taken.size >= MOST_PAIRS;
  const suggestedFirst = removed
    .filter(({ hasWork }) => hasWork)
    .sort((a, b) => Number(a.likelyIndex === null) - Number(b.likelyIndex === null));

  return (
    <ShortList
      label="Renamed?"
      items={suggestedFirst}
      note="These have work on them and aren’t in the file. Pair one with its new name, and it keeps the work."
    >
      {(part) => {
        const chosen = pairs[part.id] ?? null;
        const open = added.filter(({ index }) => index === chosen || !(isFull || taken.has(index)));
        const likely = chosen === null && open.find(({ index }) => index === part.likelyIndex);
        return (
          <View className="gap-2 pb-1">
            <Entry title={part.name} details={[describePart(part)]} />
            <Select
              label={`${part.name} is now`}
              options={[
                { value: null, label: 'Removed' },
                ...open.map(({ index, name, quantity }) => ({ value: index, label: `${name} ×${quantity}` })),
              ]}
              value={chosen}
              onChange={(index) => onPair(part.id, index)}
            />
            {likely && (
              <View className="flex-row items-center gap-3">
                <Text variant="small" tone="muted" className="flex-1">
                  Probably “{likely.name}”
                </Text>
                <Button
                  label="Pair them"
                  spokenLabel={`Pair ${part.name} with ${likely.name}`}
                  size="small"
                  variant="quiet"
                  onPress={() => onPair(part.id, likely.index)}
                />
              </View>
            )}
          </View>
        );
      }}
    </ShortList>
  );
}
