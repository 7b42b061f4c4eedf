import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Text } from '@/components/ui/text';
import { wholeNumberField } from '@/domain/common/fields';
import { counted } from '@/domain/common/wording';
import type { Part, Step } from '@/domain/parts/parts';
import { useWriteForm } from '@/src/hooks/form/useWriteForm';
import { FormSheet } from '../form/FormSheet';
import { PiecesField } from './PiecesField';

interface Props {
  part: Part;
  step: Step;
  onClose: () => void;
}

function describeSave(made: number, step: Step, quantity: number): string {
  const delta = made - step.made;
  if (!delta || made > quantity) return 'Save';
  const pieces = counted(Math.abs(delta), 'piece');
  return delta < 0 ? `Take back ${pieces}` : made === quantity ? `Add ${pieces} and finish` : `Add ${pieces}`;
}

export function CountSheet({ part: { name, quantity }, step, onClose }: Props): ReactElement {
  const [form, submission] = useWriteForm({
    schema: z.object({ made: wholeNumberField('The count', 0, quantity) }),
    defaults: { made: step.made },
    writeFor: ({ made }) =>
      made === step.made
        ? null
        : { type: 'countPieces', stepId: step.id, stepName: step.name, delta: made - step.made },
    onQueued: onClose,
  });
  const made = useWatch({ control: form.control, name: 'made' });

  return (
    <FormSheet
      title={step.name}
      submitLabel={describeSave(made, step, quantity)}
      submission={submission}
      onClose={onClose}
    >
      <Text tone="muted" className="-mt-1">
        {name}
      </Text>
      <PiecesField
        control={form.control}
        name="made"
        label={`Pieces finished, of ${quantity}`}
        hint="All of them so far, whoever made them."
        range={[0, quantity]}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
