import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Toggle } from '@/components/ui/toggle';
import type { PartForm } from '@/domain/parts/partForm';
import type { Part } from '@/domain/parts/parts';
import { NumberField, TextField } from '../form/fields';
import { FieldPair } from './FieldPair';
import { PlanFields } from './PlanFields';

export function DetailFields({ part }: { part: Part }): ReactElement {
  const { control, setValue } = useFormContext<PartForm>();
  const { field: blocked } = useController({ control, name: 'blocked' });
  const setBlocked = (isBlocked: boolean): void => {
    blocked.onChange(isBlocked);
    setValue('blockedReason', isBlocked ? (part.blockedReason ?? '') : '');
  };
  return (
    <>
      <TextField control={control} name="name" label="Name" />
      <FieldPair>
        <TextField
          control={control}
          name="partNumber"
          label="Part number"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <NumberField
          control={control}
          name="quantity"
          label="Quantity per robot"
          hint={cadHint(part.quantity, part.cadQuantity)}
        />
      </FieldPair>
      <TextField
        control={control}
        name="material"
        label="Material"
        hint={cadHint(part.material, part.cadMaterial)}
      />
      <PlanFields />
      <Toggle label="Blocked" value={blocked.value} onChange={setBlocked} />
      {blocked.value && (
        <TextField
          control={control}
          name="blockedReason"
          label="Reason for blocking"
          hint="The part’s people are told."
        />
      )}
    </>
  );
}

const cadHint = <Value extends string | number | null>(value: Value, inCad: Value): string | undefined =>
  inCad === null || inCad === value ? undefined : `CAD says ${inCad}. Enter that to follow CAD again.`;
