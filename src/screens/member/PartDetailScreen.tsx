import { useLayoutEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { countDone, hasWork } from '@/domain/parts/status';
import { isManager } from '@/domain/teams/roles';
import { MissingPart } from '@/src/components/MissingPart';
import { DrawingPreview } from '@/src/components/partDetail/DrawingPreview';
import { PartFacts } from '@/src/components/partDetail/PartFacts';
import { PartFiles } from '@/src/components/partDetail/PartFiles';
import { OpenProblems, PartNotes } from '@/src/components/partDetail/PartNotes';
import { PartSummary } from '@/src/components/partDetail/PartSummary';
import { PartWarnings } from '@/src/components/partDetail/PartWarnings';
import { RemakeButton } from '@/src/components/partDetail/RemakeButton';
import { StepTimeline } from '@/src/components/partDetail/StepTimeline';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useCadThumbnail } from '@/src/hooks/media/useCadMedia';
import type { ScreenProps } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

export default function PartDetailScreen({ navigation, route }: ScreenProps<'PartDetail'>): ReactElement {
  const { partId } = route.params;
  const part = useTeamView((view) => view.parts.get(partId));
  const canEdit = useTeamView((view) => isManager(view.viewer.role) && view.parts.has(partId));
  useCadThumbnail(part);

  useLayoutEffect(() => {
    const edit = (): void => navigation.navigate('PartEdit', { partId });
    navigation.setOptions({
      headerRight: () => canEdit && <Button label="Edit" variant="plain" onPress={edit} />,
    });
  }, [navigation, canEdit, partId]);

  if (!part) return <MissingPart />;
  return (
    <Page onRefresh={pullToRefresh}>
      <PartSummary part={part} />
      <PartWarnings part={part} />
      <DrawingPreview part={part} />
      <Section
        label={
          part.steps.length > 0 ? `Steps · ${countDone(part.steps)} of ${part.steps.length} done` : 'Steps'
        }
      >
        <OpenProblems part={part} />
        <StepTimeline part={part} />
        <PartNotes part={part} />
        {canEdit && hasWork(part) && part.changedSinceWork.length === 0 && (
          <RemakeButton part={part} label="Remake for scrap" variant="hairline" />
        )}
      </Section>
      <Section label="Files">
        <PartFiles part={part} />
      </Section>
      <Section label="Details">
        <PartFacts part={part} />
      </Section>
    </Page>
  );
}
