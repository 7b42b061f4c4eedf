import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { describeStep, type Part, type Step } from '@/domain/parts/parts';
import { CountSheet } from './CountSheet';

interface Props {
  part: Part;
  step: Step;
}

/** "7 of 12", which opens the stepper. */
export function CountButton(shown: Props): ReactElement {
  // The sheet keeps the step as it stood when opened: what it saves is the change from that.
  const [counting, setCounting] = useState<Props | null>(null);
  const { part, step } = shown;
  const label = `${step.made} of ${part.quantity}`;
  return (
    <>
      <Button
        label={label}
        details={['Count']}
        spokenLabel={`${label}, count pieces: ${describeStep(step.name, part.partNumber)}`}
        variant="hairline"
        size="tile"
        className="min-w-16"
        onPress={() => setCounting(shown)}
      />
      {counting && <CountSheet {...counting} onClose={() => setCounting(null)} />}
    </>
  );
}
