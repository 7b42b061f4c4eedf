import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Section } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { describeStep } from '@/domain/parts/parts';
import { RECENT_COMPLETIONS, recentCompletions, type Completion } from '@/domain/parts/progress';
import { nameOf } from '@/domain/teams/teams';
import { formatMoment } from '@/src/lib/time';
import { useTeamView } from '@/src/stores/team';
import type { PartView } from '@/src/sync/teamView';
import { QueuedClock, RemovedBadge, StatusBadge } from '../part/badges';
import { Thumbnail } from '../part/Thumbnail';

type Open = (partId: string) => void;

const FIRST_PAINTED = 3;

export function RecentCompletions({ parts, onOpen }: { parts: PartView[]; onOpen: Open }): ReactElement {
  const completions = useMemo(() => recentCompletions(parts), [parts]);
  // The rest are below the fold, so the screen opens without waiting for them.
  const shownCount = useDeferredValue(RECENT_COMPLETIONS, FIRST_PAINTED);
  return (
    <Section label="Recent completions">
      {completions.length === 0 ? (
        <Text tone="muted">Nothing yet. Steps show up here as the team marks them done.</Text>
      ) : (
        <RowGroup>
          {completions.slice(0, shownCount).map(({ part, step, doneAt }) => (
            <CompletionRow
              key={step.id}
              part={part}
              step={step}
              moment={formatMoment(doneAt)}
              onOpen={onOpen}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

type RowProps = Omit<Completion<PartView>, 'doneAt'> & { moment: string; onOpen: Open };

const CompletionRow = memo(function CompletionRow({ part, step, moment, onOpen }: RowProps): ReactElement {
  const doneBy = useTeamView((view) => nameOf(view.members, step.doneBy));
  return (
    <Pressable
      role="link"
      testID="completion"
      onPress={() => onOpen(part.id)}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-sunken"
    >
      <Thumbnail mediaKey={part.thumbnailKey} size={48} />
      <View className="flex-1 gap-0.5">
        <Text className="font-medium">{part.name}</Text>
        <Text variant="small">{describeStep(step.name, part.partNumber)}</Text>
        <Text variant="small" tone="muted">
          {doneBy} · {moment}
        </Text>
        {part.blocked && <StatusBadge status="blocked" />}
        <RemovedBadge part={part} />
      </View>
      {step.queued && <QueuedClock />}
    </Pressable>
  );
});
