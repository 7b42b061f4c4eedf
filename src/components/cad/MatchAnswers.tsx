import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import type { IfMatching } from '@/domain/cad/cadLinks';

/** The two answers for a new link whose parts mostly match an existing one's. */
export function MatchAnswers({ onAnswer }: { onAnswer: (answer: IfMatching) => void }): ReactElement {
  return (
    <>
      <Button label="Replace it" size="small" guarded onPress={() => onAnswer('replace')} />
      <Button label="Add anyway" size="small" variant="quiet" guarded onPress={() => onAnswer('add')} />
    </>
  );
}
