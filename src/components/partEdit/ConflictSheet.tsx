import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { counted, joinDetails } from '@/domain/common/wording';
import { describeValue, labelOfField } from '@/domain/parts/editConflicts';
import { nameOf } from '@/domain/teams/teams';
import type { ConflictQuestion } from '@/src/hooks/partEdit/useConflictQuestion';
import { useTeamView } from '@/src/stores/team';

const MOST_LISTED = 20;
const SIDES = [
  ['theirs', 'Theirs'],
  ['yours', 'Yours'],
] as const;

/** Shows both sides of what a save would overwrite, on one part or on those of a plan. */
export function ConflictSheet({
  conflicts,
  answer,
  forPlan,
}: ConflictQuestion & { forPlan?: boolean }): ReactElement {
  const members = useTeamView((view) => view.members);
  const partCount = new Set(conflicts.map(({ partId }) => partId)).size;
  // A double tap mustn't answer the next question too.
  const meaning = conflicts[0]?.field;
  return (
    <Sheet
      title={`Someone else changed ${forPlan ? counted(partCount, 'part') : 'this part'}`}
      onClose={() => answer(null)}
      footer={
        <>
          <Button label="Keep theirs" guarded={meaning} onPress={() => answer('theirs')} />
          <Button label="Use mine" variant="quiet" guarded={meaning} onPress={() => answer('yours')} />
        </>
      }
    >
      <Text tone="muted">
        Nothing is saved yet.{' '}
        {forPlan
          ? 'Keeping theirs leaves each part listed here out of your plan.'
          : 'Your other changes are saved either way.'}
      </Text>
      <RowGroup>
        {conflicts.slice(0, MOST_LISTED).map((conflict) => (
          <View key={conflict.partId + conflict.field} className="gap-1 px-4 py-3">
            <Text variant="strong">
              {joinDetails(forPlan && conflict.partNumber, labelOfField(conflict.field))}
            </Text>
            {SIDES.map(([side, label]) => (
              <View key={side} className="flex-row gap-3">
                <Text tone="muted" className="min-w-14">
                  {label}
                </Text>
                <Text className="flex-1">
                  {describeValue(conflict.field, conflict[side], (id) => nameOf(members, id))}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </RowGroup>
      {conflicts.length > MOST_LISTED && (
        <Text tone="muted">And {counted(conflicts.length - MOST_LISTED, 'more change')}.</Text>
      )}
    </Sheet>
  );
}
