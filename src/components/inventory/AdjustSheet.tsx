import type { ReactElement } from 'react';
import { choicesOf } from '@/components/ui/select';
import {
  stockChangeSchema,
  stockQuantityField,
  UNSORTED_BIN,
  type CountedItem,
} from '@/domain/inventory/inventory';
import { takenFor } from '@/domain/inventory/stock';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useBins } from '@/src/hooks/inventory/useStock';
import { useChosenRobot, useRobots } from '@/src/hooks/part/useRobots';
import { queueWrite } from '@/src/stores/writes';
import { NumberField, SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

/** A phone's number pad has no minus key, so the direction comes from the button that opened the sheet. */
const formSchema = stockChangeSchema.omit({ delta: true }).extend({ qty: stockQuantityField });

interface Props {
  item: CountedItem;
  direction: 'Add' | 'Take';
  onClose: () => void;
}

export function AdjustSheet({ item, direction, onClose }: Props): ReactElement {
  const isTake = direction === 'Take';
  const bins = useBins();
  const robots = useRobots();
  const [usualRobot] = useChosenRobot();
  const likelyTaker = [usualRobot, ...robots].find((robot) =>
    item.robots.some(({ robotId, required, taken }) => robotId === robot?.id && required > taken),
  );
  const takers = robots.filter(({ id }) => takenFor(item, id) > 0);
  const form = useSchemaForm(formSchema, {
    inventoryItemId: item.id,
    qty: NaN,
    reason: '',
    binId: null,
    // A take that names no robot leaves its need standing, and the pieces would be ordered again.
    robotId: isTake && likelyTaker ? likelyTaker.id : null,
  });
  const submission = useSubmit(form, ({ qty, ...change }) =>
    queueWrite({
      type: 'adjustStock',
      ...change,
      delta: isTake ? -qty : qty,
      putBack: !isTake && Boolean(change.robotId),
    }).then(onClose),
  );
  const { control } = form;
  const binChoices = isTake ? choicesOf(bins, 'Any bin') : choicesOf(bins.slice(1), UNSORTED_BIN);

  return (
    <FormSheet title={`${direction} stock`} submitLabel={direction} submission={submission} onClose={onClose}>
      <NumberField
        control={control}
        name="qty"
        label="Quantity"
        hint={item.cutList ? 'In whole lengths, not cut pieces.' : 'In pieces, not packs.'}
        autoFocus
      />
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
          hint="Counts towards what that robot needs, and uses up its reservation."
          options={choicesOf(robots, 'No robot')}
        />
      )}
      {!isTake && takers.length > 0 && (
        <SelectField
          control={control}
          name="robotId"
          label="Comes from"
          hint="A robot needs again what is put back from it."
          options={choicesOf(
            takers.map(({ id, name }) => ({ id, name: `Put back from ${name}` })),
            'New stock',
          )}
        />
      )}
    </FormSheet>
  );
}
