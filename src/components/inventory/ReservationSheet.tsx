import type { ReactElement } from 'react';
import { z } from 'zod';
import { choicesOf } from '@/components/ui/select';
import { inventoryCalls } from '@/domain/api/inventory';
import { stockQuantityField, type CountedItem } from '@/domain/inventory/inventory';
import { reservedFor } from '@/domain/inventory/stock';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useChosenRobot, useRobots } from '@/src/hooks/part/useRobots';
import { NumberField, SelectField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

const formSchema = z.object({ robotId: z.string('Choose a robot.'), qty: stockQuantityField });

interface Props {
  item: CountedItem;
  /** The robot whose reservation is being lowered. Without it, the sheet reserves more. */
  releaseFrom?: string;
  onClose: () => void;
}

export function ReservationSheet({ item, releaseFrom, onClose }: Props): ReactElement {
  const robots = useRobots();
  const [usualRobot] = useChosenRobot();
  const form = useSchemaForm(formSchema, {
    robotId: releaseFrom ?? usualRobot?.id,
    qty: releaseFrom ? reservedFor(item, releaseFrom) : NaN,
  });
  const submission = useSubmit(form, async ({ robotId, qty }) => {
    const body = { robotId, delta: releaseFrom ? -qty : qty };
    await saveOnline(inventoryCalls.changeReservation, { params: { id: item.id }, body });
    onClose();
  });
  const verb = releaseFrom ? 'Release' : 'Reserve';
  const hint = releaseFrom
    ? `${reservedFor(item, releaseFrom)} reserved for ${robots.find(({ id }) => id === releaseFrom)?.name}.`
    : `${item.onHand - item.reserved} free to reserve.`;

  return (
    <FormSheet title={`${verb} stock`} submitLabel={verb} submission={submission} onClose={onClose}>
      {!releaseFrom && (
        <SelectField control={form.control} name="robotId" label="Robot" options={choicesOf(robots)} />
      )}
      <NumberField
        control={form.control}
        name="qty"
        label="Quantity"
        hint={hint}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
