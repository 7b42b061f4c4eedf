import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { counted } from '@/domain/common/wording';
import type { Selection } from '@/src/hooks/bom/useSelection';
import { useTeamView } from '@/src/stores/team';
import { PlanSheet } from './PlanSheet';

interface Props {
  robotId: string;
  selection: Selection;
  shownIds: ReadonlySet<string>;
}

export function SelectionBar({ robotId, selection, shownIds }: Props): ReactElement {
  const [planning, setPlanning] = useState(false);
  const parts = useTeamView((view) => view.parts);
  const [seen] = useState(parts);
  // A ticked part may since have been deleted, or removed from CAD.
  const partIds = [...(selection.ids ?? [])].filter((id) => parts.get(id)?.removedFromCad === false);
  const hasAllShown = [...shownIds].every((id) => selection.ids?.has(id));
  return (
    <>
      <View className="flex-row gap-2">
        <Button
          label={hasAllShown ? 'Select none' : 'Select all shown'}
          size="small"
          variant="quiet"
          className="shrink grow"
          onPress={hasAllShown ? selection.start : () => selection.add(shownIds)}
        />
        <Button
          label="Cancel"
          spokenLabel="Cancel selecting"
          size="small"
          variant="quiet"
          onPress={selection.end}
        />
      </View>
      <Button
        label={`Plan ${counted(partIds.length, 'part')}`}
        disabled={partIds.length === 0}
        onPress={() => setPlanning(true)}
      />
      {planning && (
        <PlanSheet
          robotId={robotId}
          partIds={partIds}
          seen={seen}
          onSaved={selection.end}
          onClose={() => setPlanning(false)}
        />
      )}
    </>
  );
}
