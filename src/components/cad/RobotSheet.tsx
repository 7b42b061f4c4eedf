import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { robotCalls } from '@/domain/api/robots';
import { robotFieldsSchema, type Robot } from '@/domain/parts/robots';
import { NumberField, TextField } from '@/src/components/form/fields';
import { FormSheet } from '@/src/components/form/FormSheet';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useEditOf } from '@/src/hooks/form/useEditOf';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useTeamId } from '@/src/stores/team';

const SEPTEMBER = 8;

/** From the autumn on, teams are preparing for next year's game. */
function comingSeason(): number {
  const today = new Date();
  return today.getFullYear() + (today.getMonth() >= SEPTEMBER ? 1 : 0);
}

interface Props {
  robot?: Robot;
  /** Given where this person may delete it. */
  onDelete?: () => void;
  onClose: () => void;
}

/** Edits a robot or, given none, adds one. */
export function RobotSheet({ robot, onDelete, onClose }: Props): ReactElement {
  const teamId = useTeamId();
  const form = useSchemaForm(robotFieldsSchema, {
    name: robot?.name ?? '',
    season: robot?.season ?? comingSeason(),
    active: robot?.active ?? true,
  });
  const { control } = form;
  const saveEdit = useEditOf(robot);
  const submission = useSubmit(form, async (body) => {
    await (robot
      ? saveEdit(body, (edit) => saveOnline(robotCalls.edit, { params: { id: robot.id }, body: edit }))
      : saveOnline(robotCalls.add, { params: { id: teamId }, body }));
    onClose();
  });

  return (
    <FormSheet
      title={robot ? 'Edit robot' : 'Add a robot'}
      submitLabel={robot ? 'Save' : 'Add robot'}
      submission={submission}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Robot name" onSubmitEditing={submission.submit} />
      <NumberField control={control} name="season" label="Season" onSubmitEditing={submission.submit} />
      {robot && (
        <View>
          <Controller
            control={control}
            name="active"
            render={({ field }) => <Toggle label="Active" value={field.value} onChange={field.onChange} />}
          />
          <Text variant="small" tone="muted">
            Only active robots count towards what is left to buy.
          </Text>
        </View>
      )}
      {onDelete && <Button label="Delete robot" variant="danger" onPress={onDelete} />}
    </FormSheet>
  );
}
