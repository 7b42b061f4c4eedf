import { useState, type ComponentProps, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { workCalls } from '@/domain/api/work';
import { wholeNumberField } from '@/domain/common/fields';
import type { Part } from '@/domain/parts/parts';
import { countsOf, totalOf } from '@/domain/parts/pieces';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { FormSheet } from '../form/FormSheet';
import { PiecesField } from '../part/PiecesField';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> & { part: Part };

/** For mentors: takes pieces off every step, for scrap or a changed design. */
export function RemakeButton({ part, ...button }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && <RemakeSheet part={part} onClose={() => setAsking(false)} />}
    </>
  );
}

function RemakeSheet({ part, onClose }: { part: Part; onClose: () => void }): ReactElement {
  const started = Math.max(1, ...part.steps.map((step) => totalOf(countsOf(step, part.quantity))));
  const form = useSchemaForm(z.object({ pieces: wholeNumberField('Pieces', 1, started) }), {
    pieces: part.changedSinceWork.length > 0 ? started : 1,
  });
  const submission = useSubmit(form, (body) =>
    saveOnline(workCalls.remake, { params: { id: part.id }, body }).then(onClose),
  );
  return (
    <FormSheet
      title={`Remake ${part.name}`}
      submitLabel="Remake"
      destructive
      closesFreely
      submission={submission}
      onClose={onClose}
    >
      <Text tone="muted">
        {started > 1 ? 'These pieces come off every step' : 'Every step goes back to be done again'}, and the
        people on the part are told.
      </Text>
      {started > 1 && (
        <PiecesField
          control={form.control}
          name="pieces"
          label={`Pieces to remake, of ${started} started`}
          range={[1, started]}
        />
      )}
    </FormSheet>
  );
}
