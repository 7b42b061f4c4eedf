import type { ReactElement } from 'react';
import { choicesOf } from '@/components/ui/select';
import { stockChangeSchema, stockQuantityField, UNSORTED_BIN } from '@/domain/inventory/inventory';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useBins } from '@/src/hooks/inventory/useStock';
import { useRobots } from '@/src/hooks/part/useRobots';
import { queueWrite } from '@/src/stores/writes';
import { NumberField, SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

/** A phone's number pad has no minus key, so the direction comes from the button that opened the sheet. */
const formSchema = stockChangeSchema.omit({ delta: true }).extend({ qty: stockQuantityField });

interface Props {
  itemId: string;
  direction: 'Add' | 'Take';
  onClose: () => void;
}

export function AdjustSheet({ itemId, direction, onClose }: Props): ReactElement {
  const isTake = direction === 'Take';
  const bins = useBins();
  const robots = useRobots();
  const form = useSchemaForm(formSchema, {
    inventoryItemId: itemId,
    qty: NaN,
    reason: '',
    binId: null,
    robotId: null,
  });
  const submission = useSubmit(form, ({ qty, ...change }) =>
    queueWrite({ type: 'adjustStock', ...change, delta: isTake ? -qty : qty }).then(onClose),
  );
  const { control } = form;
  const binChoices = isTake ? choicesOf(bins, 'Any bin') : choicesOf(bins.slice(1), UNSORTED_BIN);

  return (
    <FormSheet title={`${direction} stock`} submitLabel={direction} submission={submission} onClose={onClose}>
      <NumberField control={control} name="qty" label="Quantity" hint="In pieces, not packs." autoFocus />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder={isTake ? 'Used on the intake' : 'Order arrived'}
        onSubmitEditing={submission.submit}
      />
      {bins.length > 1 && <SelectField control={control} name="binId" label="Bin" options={binChoices} />}
      {isTake && robots.length > 0 && (
        <SelectField
          control={control}
          name="robotId"
          label="For robot"
          hint="Uses up what is reserved for that robot."
          options={choicesOf(robots, 'No robot')}
        />
      )}
    </FormSheet>
  );
}
