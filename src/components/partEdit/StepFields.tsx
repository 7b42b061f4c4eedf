import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { LIMITS } from '@/domain/common/limits';
import type { StepEdit } from '@/domain/parts/partEdit';
import type { Step } from '@/domain/parts/parts';
import { SelectField, TextField } from '../form/fields';
import { FieldPair } from './FieldPair';
import { useMachineOptions, usePeopleOptions, withBlank } from './options';

type StepsForm = { steps: StepEdit[] };

const NEW_STEP: StepEdit = { name: '', machineId: null, assigneeId: null, designerId: null };

/** The ordered `steps` of the surrounding form. `saved` tells which of them are done. */
export function StepListFields({ saved = [] }: { saved?: readonly Step[] }): ReactElement {
  const { control } = useFormContext<StepsForm>();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'steps', keyName: 'key' });
  const machines = withBlank('No machine', useMachineOptions());

  return (
    <>
      {fields.map(({ key, id }, index) => {
        const step = `step ${index + 1}`;
        return (
          <Card key={key} role="group" aria-label={`Step ${index + 1}`} className="px-4 pb-4 pt-2">
            <View className="-mr-2 flex-row flex-wrap items-center">
              <View className="grow flex-row items-center gap-2">
                <Text variant="strong">Step {index + 1}</Text>
                {saved.some((one) => one.id === id && one.status === 'done') && (
                  <View>
                    <Badge label="Done" tone="done" icon={Check} />
                  </View>
                )}
              </View>
              <IconButton
                icon={ArrowUp}
                label={`Move ${step} up`}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={`Move ${step} down`}
                disabled={index === fields.length - 1}
                onPress={() => move(index, index + 1)}
              />
              <IconButton
                icon={Trash}
                label={`Remove ${step}`}
                tone="danger"
                guarded={`${step} of ${fields.length}`}
                onPress={() => remove(index)}
              />
            </View>
            <FieldPair>
              <TextField
                control={control}
                name={`steps.${index}.name`}
                label="Process"
                placeholder="Cut, drill…"
              />
              <SelectField
                control={control}
                name={`steps.${index}.machineId`}
                label="Machine"
                options={machines}
              />
            </FieldPair>
            <StepPeopleFields index={index} />
          </Card>
        );
      })}
      {fields.length < LIMITS.stepsPerPart ? (
        <Button label="Add step" icon={Plus} variant="outline" onPress={() => append(NEW_STEP)} />
      ) : (
        <Text tone="muted">A part can have up to {LIMITS.stepsPerPart} steps.</Text>
      )}
    </>
  );
}

export function StepPeopleFields({ index }: { index: number }): ReactElement {
  const { control } = useFormContext<StepsForm>();
  const people = usePeopleOptions();
  return (
    <FieldPair>
      <SelectField
        control={control}
        name={`steps.${index}.designerId`}
        label="Step designer"
        options={withBlank('Nobody', people)}
      />
      <SelectField
        control={control}
        name={`steps.${index}.assigneeId`}
        label="Step fabricator"
        options={withBlank('Anyone', people)}
      />
    </FieldPair>
  );
}
