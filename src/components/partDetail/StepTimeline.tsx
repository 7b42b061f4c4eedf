import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import { countsOf, makersOf } from '@/domain/parts/pieces';
import { nextStep } from '@/domain/parts/status';
import { isManager } from '@/domain/teams/roles';
import { nameOf } from '@/domain/teams/teams';
import { formatMoment } from '@/src/lib/time';
import { useTeamView } from '@/src/stores/team';
import type { PartView, StepView } from '@/src/sync/teamView';
import { QueuedClock } from '../part/badges';
import { StepAction } from './StepAction';

export function StepTimeline({ part }: { part: PartView }): ReactElement {
  const canEdit = useTeamView(({ viewer }) => isManager(viewer.role));
  const next = nextStep(part.steps);
  return (
    <Card className="p-4">
      {part.steps.length === 0 ? (
        <Text tone="muted">
          No steps yet. {canEdit ? 'Add its processes under Edit.' : 'A mentor can add them.'}
        </Text>
      ) : (
        <View role="list">
          {part.steps.map((step, index) => (
            <TimelineStep
              key={step.id}
              part={part}
              step={step}
              isNext={step === next}
              isLast={index === part.steps.length - 1}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

interface StepProps {
  part: PartView;
  step: StepView;
  isNext: boolean;
  isLast: boolean;
}

function TimelineStep({ part, step, isNext, isLast }: StepProps): ReactElement {
  const members = useTeamView((view) => view.members);
  const userId = useTeamView((view) => view.viewer.userId);
  const machine = useTeamView((view) => view.machines.get(step.machineId ?? ''));
  const person = (id: string | null): string => (id === userId ? 'you' : nameOf(members, id));
  const plan = [
    machine?.name,
    describeMaker(part, step, person),
    step.designerId && `Designed by ${person(step.designerId)}`,
  ];

  return (
    <View role="listitem" testID={`step-${step.order}`} className="flex-row gap-3">
      <View className="items-center">
        <Marker step={step} isNext={isNext} />
        {!isLast && <View className={`my-1 w-0.5 flex-1 ${step.doneAt ? 'bg-done' : 'bg-hairline'}`} />}
      </View>
      <View className={`flex-1 gap-2 ${isLast ? '' : 'pb-5'}`}>
        <View className="gap-0.5">
          <View className="min-h-7 flex-row items-center gap-2">
            <Text variant="strong" className="flex-1">
              {step.name}
            </Text>
            {step.queued && <QueuedClock />}
          </View>
          <Text variant="small" tone="muted">
            {joinDetails(...plan)}
          </Text>
          {part.quantity > 1 && step.made > 0 && (
            <Text variant="small">{describePieces(part, step, person)}</Text>
          )}
        </View>
        {step.sentBack && (
          <Callout tone="waiting" icon={Undo2}>
            Sent back by {person(step.sentBack.by)}, {formatMoment(step.sentBack.at)}
            {step.sentBack.reason && `: ${step.sentBack.reason}`}
          </Callout>
        )}
        <StepAction part={part} step={step} isNext={isNext}>
          {step.doneAt && (
            <>
              <Text variant="smallStrong" tone="done">
                Done by {person(step.doneBy)}
              </Text>
              <Text variant="small" tone="muted">
                {formatMoment(step.doneAt)}
              </Text>
            </>
          )}
        </StepAction>
      </View>
    </View>
  );
}

type NameOf = (userId: string | null) => string;

function describeMaker({ fabricatorId }: PartView, { assigneeId }: StepView, person: NameOf): string {
  if (assigneeId) return `Assigned to ${person(assigneeId)}`;
  return fabricatorId ? `For ${person(fabricatorId)}, or anyone` : 'Open to anyone';
}

/** "7 of 12 made: 4 by you, 3 by Tia" */
function describePieces({ quantity }: PartView, step: StepView, person: NameOf): string {
  const makers = makersOf({ counts: countsOf(step, quantity) });
  const total = `${step.made} of ${quantity} made`;
  const [only] = makers;
  if (only && makers.length === 1) return `${total} by ${person(only.userId)}`;
  return `${total}: ${makers.map(({ userId, count }) => `${count} by ${person(userId)}`).join(', ')}`;
}

function Marker({ step, isNext }: Pick<StepProps, 'step' | 'isNext'>): ReactElement {
  const fill = step.doneAt ? 'bg-done' : isNext ? 'border-2 border-progress' : 'border border-outline';
  return (
    <View aria-hidden className={`min-h-7 min-w-7 items-center justify-center rounded-full ${fill}`}>
      {step.doneAt ? (
        <Icon as={Check} tone="on-primary" size={16} />
      ) : (
        <Text variant="caption" tone={isNext ? 'progress' : 'muted'}>
          {step.order}
        </Text>
      )}
    </View>
  );
}
