import { useEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Section } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import type { Part } from '@/domain/parts/parts';
import { MissingPart } from '@/src/components/MissingPart';
import { SubmitButton } from '@/src/components/form/SubmitButton';
import { ConflictSheet } from '@/src/components/partEdit/ConflictSheet';
import { DetailFields } from '@/src/components/partEdit/DetailFields';
import { HandAddedActions } from '@/src/components/partEdit/HandAddedActions';
import { PartUploads } from '@/src/components/partEdit/PartUploads';
import { ProcessFields } from '@/src/components/partEdit/ProcessFields';
import { StepsConflictSheet } from '@/src/components/partEdit/StepsConflictSheet';
import { useLeaveGuard } from '@/src/hooks/form/useLeaveGuard';
import { usePartForm } from '@/src/hooks/partEdit/usePartForm';
import type { ScreenProps } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

type Props = ScreenProps<'PartEdit'>;

export default function PartEditScreen({ navigation, route }: Props): ReactElement {
  const part = useTeamView((view) => view.parts.get(route.params.partId));
  if (part) return <PartEditor key={part.id} part={part} navigation={navigation} />;
  return <MissingPart />;
}

function PartEditor({ part, navigation }: { part: Part } & Pick<Props, 'navigation'>): ReactElement {
  const { form, opened, submission, unsaved, saved, conflict, question } = usePartForm(part);
  useLeaveGuard(unsaved);
  // In an effect, so that the guard has been lifted by then.
  useEffect(() => {
    if (saved) navigation.popTo('PartDetail', { partId: part.id });
  }, [saved, navigation, part.id]);

  // The field at fault may be scrolled out of sight.
  const hasFieldErrors = Object.keys(form.formState.errors).some((field) => field !== 'root');
  const failure = hasFieldErrors ? 'Not saved. Fix the fields marked in red.' : submission.failure;

  return (
    <FormProvider {...form}>
      <Page footer={<SubmitButton label="Save" {...submission} failure={failure} />}>
        <DetailFields part={part} />
        <Section label="Processes">
          <ProcessFields openedAs={opened.classification} saved={part.steps} />
        </Section>
        <Section label="Files">
          <PartUploads part={part} />
          <Text variant="small" tone="muted">
            A file is saved as soon as you choose it.
          </Text>
        </Section>
        {part.cadPartId === null && <HandAddedActions part={part} onDeleted={() => navigation.popToTop()} />}
      </Page>
      {question && <ConflictSheet {...question} />}
      {conflict && <StepsConflictSheet {...conflict} />}
    </FormProvider>
  );
}
