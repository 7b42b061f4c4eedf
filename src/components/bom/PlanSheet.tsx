import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Callout } from '@/components/ui/badge';
import { Section } from '@/components/ui/card';
import { Labelled } from '@/components/ui/input';
import { Select } from '@/components/ui/select';
import { toast } from '@/components/ui/toast';
import { partCalls } from '@/domain/api/parts';
import type { Lookup } from '@/domain/common/collections';
import { counted } from '@/domain/common/wording';
import { settlePlan } from '@/domain/parts/editConflicts';
import { planSchema, type BulkEdit } from '@/domain/parts/partEdit';
import { planOf, seenByPlan, stepsPlannedAway, type PlanForm } from '@/domain/parts/partForm';
import type { Part, Step } from '@/domain/parts/parts';
import { saveOnline } from '@/src/hooks/api/useAction';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { conflictsIn, useConflictQuestion } from '@/src/hooks/partEdit/useConflictQuestion';
import { useTeamView } from '@/src/stores/team';
import { FormSheet } from '../form/FormSheet';
import { confirmRemovingFinished } from '../partEdit/confirmRemovingFinished';
import { ConflictSheet } from '../partEdit/ConflictSheet';
import { PlanFields } from '../partEdit/PlanFields';
import { StepListFields } from '../partEdit/StepFields';

interface Props {
  robotId: string;
  partIds: string[];
  /** The parts as they were when the mentor began choosing them. Whatever has changed since is asked about. */
  seen: Lookup<Part>;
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
export function PlanSheet({ robotId, partIds, seen, onSaved, onClose }: Props): ReactElement {
  const teamParts = useTeamView((view) => view.parts);
  const parts = partIds.flatMap((id) => teamParts.get(id) ?? []);
  const [opened] = useState(() => parts.map((part) => seen.get(part.id) ?? part));
  const [append, setAppend] = useState(false);
  const form = useSchemaForm(planFormSchema, NO_CHANGE);
  const { question, ask } = useConflictQuestion();
  const typed = planOf(useWatch({ control: form.control }) as PlanForm);
  const cotsCount = parts.filter((part) => (typed.classification ?? part.classification) === 'cots').length;
  const lost = append ? [] : parts.flatMap((part) => stepsPlannedAway(part, typed));

  const save = async (body: BulkEdit): Promise<void> => {
    if (body.partIds.length === 0) return onSaved();
    try {
      const { edited } = await saveOnline(partCalls.plan, { params: { id: robotId }, body });
      toast({ message: `Planned ${counted(edited, 'part')}.` });
      onSaved();
    } catch (error) {
      const conflicts = conflictsIn(error);
      if (!conflicts) throw error;
      const side = await ask(conflicts);
      if (side) await save(settlePlan(body, conflicts, side));
    }
  };

  const submission = useSubmit(form, async (edit) => {
    if (!(await confirmRemovingFinished(lost))) return;
    await save({ partIds, edit, append, expected: seenByPlan(opened, edit) });
  });

  return (
    <>
      <FormSheet
        title={`Plan ${counted(partIds.length, 'part')}`}
        submitLabel="Save"
        submission={submission}
        warning={lost.length > 0 && <LostSteps steps={lost} />}
        onClose={onClose}
      >
        <FormProvider {...form}>
          <PlanFields forSelection />
          <Section label="Processes">
            <StepsModeField append={append} onChange={setAppend} />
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
      {question && <ConflictSheet {...question} forPlan />}
    </>
  );
}

const STEPS_MODES = [
  { value: false, label: 'Replace each part’s steps' },
  { value: true, label: 'Go after each part’s steps' },
];

function StepsModeField(props: { append: boolean; onChange: (append: boolean) => void }): ReactElement {
  const hint = props.append
    ? 'A part that already has a step of that name doesn’t get a second.'
    : 'A step of the same name keeps its progress, and its machine and people unless you choose others.';
  return (
    <Labelled label="Steps added here" hint={hint}>
      <Select label="Steps added here" options={STEPS_MODES} value={props.append} onChange={props.onChange} />
    </Labelled>
  );
}

const MOST_NAMED = 6;

function LostSteps({ steps }: { steps: Step[] }): ReactElement {
  const names = [...new Set(steps.map(({ name }) => name))];
  return (
    <Callout tone="waiting" icon={TriangleAlert}>
      This takes off {counted(steps.length, 'step')}: {names.slice(0, MOST_NAMED).join(', ')}
      {names.length > MOST_NAMED ? ' and others.' : '.'}
    </Callout>
  );
}
