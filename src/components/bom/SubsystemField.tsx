import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Labelled } from '@/components/ui/input';
import { Select } from '@/components/ui/select';
import { naturalOrder } from '@/domain/common/collections';
import { useTeamView } from '@/src/stores/team';
import { TextField } from '../form/fields';
import { withBlank } from '../partEdit/options';

/** Fills its form's `subsystem` with the name of one of the robot's, or of a new one. */
export function SubsystemField({ robotId }: { robotId: string }): ReactElement {
  const { control, getValues, setValue, formState } = useFormContext<{ subsystem: string }>();
  const [existing, setExisting] = useState(getValues('subsystem') || null);
  const options = [...useTeamView((view) => view.subsystems).values()]
    .filter((subsystem) => subsystem.robotId === robotId)
    .map(({ name }) => ({ value: name, label: name }))
    .sort((a, b) => naturalOrder.compare(a.label, b.label));
  const choose = (name: string | null): void => {
    setExisting(name);
    setValue('subsystem', name ?? '');
  };
  return (
    <>
      {options.length > 0 && (
        <Labelled label="Subsystem" error={existing ? formState.errors.subsystem?.message : undefined}>
          <Select
            label="Subsystem"
            options={withBlank('A new subsystem', options)}
            value={existing}
            onChange={choose}
          />
        </Labelled>
      )}
      {existing === null && <TextField control={control} name="subsystem" label="Subsystem name" />}
    </>
  );
}
