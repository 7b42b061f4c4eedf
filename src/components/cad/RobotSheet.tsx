import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { robotEditSchema, robotSchema, type Robot } from '@/domain/parts/robots';
import { NumberField, TextField } from '@/src/components/form/fields';
import { FormSheet } from '@/src/components/form/FormSheet';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { act } from '@/src/hooks/server/useAction';
import { useTeamId } from '@/src/stores/team';

const SEPTEMBER = 8;

/** From the autumn on, teams are preparing for next year's game. */
function comingSeason(): number {
  const today = new Date();
  return today.getFullYear() + (today.getMonth() >= SEPTEMBER ? 1 : 0);
}

/** Edits a robot or, given none, adds one. */
export function RobotSheet({ robot, onClose }: { robot?: Robot; onClose: () => void }): ReactElement {
  const teamId = useTeamId();
  const form = useSchemaForm(robotEditSchema, {
    name: robot?.name ?? '',
    season: robot?.season ?? comingSeason(),
    active: robot?.active ?? true,
  });
  const { control } = form;
  const submission = useSubmit(form, async (data) => {
    await act((api) =>
      robot
        ? api('PATCH', `/robots/${robot.id}`, robotSchema, { data })
        : api('POST', `/teams/${teamId}/robots`, robotSchema, { data }),
    );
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
            render={({ field }) => (
              <Toggle label="Active" value={field.value ?? true} onChange={field.onChange} />
            )}
          />
          <Text variant="small" tone="muted">
            Only active robots count towards what is left to buy.
          </Text>
        </View>
      )}
    </FormSheet>
  );
}
