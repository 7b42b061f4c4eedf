import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { NOBODY, type PlanForm } from '@/domain/parts/partForm';
import { SelectField } from '../form/fields';
import { FieldPair } from './FieldPair';
import { CLASSIFICATION_OPTIONS, PRIORITY_OPTIONS, usePeopleOptions, withBlank } from './options';

const KEEP = 'Keep as is';

/** The fields that one part and a selection of parts share. For a selection, each can be left as it is. */
export function PlanFields({ forSelection = false }: { forSelection?: boolean }): ReactElement {
  const { control } = useFormContext<PlanForm>();
  const team = usePeopleOptions();
  const people = forSelection
    ? withBlank(KEEP, [{ value: NOBODY, label: 'Nobody' }, ...team])
    : withBlank('Nobody', team);
  const classifications = forSelection ? withBlank(KEEP, CLASSIFICATION_OPTIONS) : CLASSIFICATION_OPTIONS;
  const priorities = forSelection ? withBlank(KEEP, PRIORITY_OPTIONS) : PRIORITY_OPTIONS;
  return (
    <>
      <FieldPair>
        <SelectField
          control={control}
          name="classification"
          label="Classification"
          options={classifications}
        />
        <SelectField control={control} name="priority" label="Priority" options={priorities} />
      </FieldPair>
      <FieldPair>
        <SelectField control={control} name="designerId" label="Designer" options={people} />
        <SelectField control={control} name="fabricatorId" label="Fabricator" options={people} />
      </FieldPair>
    </>
  );
}
