import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { partCalls } from '@/domain/api/parts';
import { newPartSchema } from '@/domain/parts/partEdit';
import type { Subsystem } from '@/domain/parts/robots';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { NumberField, SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { FieldPair } from '../partEdit/FieldPair';
import { CLASSIFICATION_OPTIONS } from '../partEdit/options';
import { SubsystemField } from './SubsystemField';

interface Props {
  robotId: string;
  subsystems: readonly Subsystem[];
  onAdded: (partId: string) => void;
  onClose: () => void;
}

export function AddPartSheet({ robotId, subsystems, onAdded, onClose }: Props): ReactElement {
  const form = useSchemaForm(newPartSchema, {
    name: '',
    partNumber: '',
    quantity: 1,
    classification: 'custom',
    subsystem: subsystems[0]?.name ?? '',
  });
  const { control } = form;
  const submission = useSubmit(form, async (body) => {
    const { id } = await saveOnline(partCalls.add, { params: { id: robotId }, body });
    onClose();
    onAdded(id);
  });

  return (
    <FormSheet title="Add a part" submitLabel="Add part" submission={submission} onClose={onClose}>
      <TextField control={control} name="name" label="Name" />
      <TextField
        control={control}
        name="partNumber"
        label="Part number"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldPair>
        <NumberField control={control} name="quantity" label="Quantity per robot" />
        <SelectField
          control={control}
          name="classification"
          label="Classification"
          options={CLASSIFICATION_OPTIONS}
        />
      </FieldPair>
      <FormProvider {...form}>
        <SubsystemField robotId={robotId} />
      </FormProvider>
    </FormSheet>
  );
}
