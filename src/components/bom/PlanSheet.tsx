import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Callout } from '@/components/ui/badge';
import { Section } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { partCalls } from '@/domain/api/parts';
import { counted } from '@/domain/common/wording';
import { planSchema } from '@/domain/parts/partEdit';
import { finishedStepsPlannedAway, planOf, type PlanForm } from '@/domain/parts/partForm';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { useTeamView } from '@/src/stores/team';
import { FormSheet } from '../form/FormSheet';
import { confirmRemovingFinished } from '../partEdit/confirmRemovingFinished';
import { PlanFields } from '../partEdit/PlanFields';
import { StepListFields } from '../partEdit/StepFields';

interface Props {
  robotId: string;
  partIds: string[];
  onSaved: () => void;
  onClose: () => void;
}

const planFormSchema = z.custom<PlanForm>().transform(planOf).pipe(planSchema);
const NO_CHANGE: PlanForm = {
  classification: null,
  priority: null,
  designerId: null,
  fabricatorId: null,
  steps: [],
};

/** Gives the selected parts the same classification, priority, people or steps. */
export function PlanSheet({ robotId, partIds, onSaved, onClose }: Props): ReactElement {
  const teamParts = useTeamView((view) => view.parts);
  const parts = partIds.flatMap((id) => teamParts.get(id) ?? []);
  const form = useSchemaForm(planFormSchema, NO_CHANGE);
  const chosenClass = useWatch({ control: form.control, name: 'classification' });
  const cotsCount = parts.filter((part) => (chosenClass ?? part.classification) === 'cots').length;

  const submission = useSubmit(form, async (edit) => {
    if (!(await confirmRemovingFinished(parts.flatMap((part) => finishedStepsPlannedAway(part, edit)))))
      return;

    const { edited } = await saveOnline(partCalls.plan, { params: { id: robotId }, body: { partIds, edit } });
    toast({ message: `Planned ${counted(edited, 'part')}.` });
    onSaved();
  });

  return (
    <FormSheet
      title={`Plan ${counted(partIds.length, 'part')}`}
      submitLabel="Save"
      submission={submission}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PlanFields forSelection />
        <Section label="Processes">
          <Text variant="small" tone="muted">
            Steps added here replace each part’s own. One of the same name keeps its progress, and its machine
            and people unless you choose others.
          </Text>
          {cotsCount > 0 && (
            <Callout tone="waiting" icon={TriangleAlert}>
              COTS parts can’t be given processes, and this selection has {cotsCount}. To add steps, select
              only the other parts.
            </Callout>
          )}
          <StepListFields />
        </Section>
      </FormProvider>
    </FormSheet>
  );
}
