import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Callout } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { swapsSteps } from '@/domain/parts/partEdit';
import type { PartForm } from '@/domain/parts/partForm';
import { RECEIVED_STEP, type Classification, type Step } from '@/domain/parts/parts';
import { StepListFields, StepPeopleFields } from './StepFields';

interface Props {
  openedAs: Classification;
  saved: readonly Step[];
}

/** A part's steps, as far as its classification lets them be edited. */
export function ProcessFields({ openedAs, saved }: Props): ReactElement {
  const classification = useWatch<PartForm, 'classification'>({ name: 'classification' });
  if (swapsSteps(openedAs, classification)) {
    return (
      <Callout tone="progress" icon={Info}>
        {classification === 'cots'
          ? `A COTS part has one step, “${RECEIVED_STEP}”. Its saved steps are put aside, and come back if you change this again.`
          : 'Save first, then add its steps. It gets back any that it had before it was COTS.'}
      </Callout>
    );
  }
  if (classification !== 'cots') return <StepListFields saved={saved} />;
  return (
    <Card>
      <Text variant="strong">{RECEIVED_STEP}</Text>
      <StepPeopleFields index={0} />
    </Card>
  );
}
