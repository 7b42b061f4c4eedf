import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { workCalls } from '@/domain/api/work';
import { describeChange } from '@/domain/parts/designChanges';
import type { Part } from '@/domain/parts/parts';
import { isManager } from '@/domain/teams/roles';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { useTeamView } from '@/src/stores/team';
import { RemakeButton } from './RemakeButton';

export const hasWarning = (part: Part): boolean =>
  part.blocked || part.removedFromCad || part.changedSinceWork.length > 0;

/** The reasons to stop before cutting. They are the only solid colour on the screen. */
export function PartWarnings({ part }: { part: Part }): ReactElement {
  const canDecide = useTeamView(({ viewer }) => isManager(viewer.role));
  return (
    <>
      {part.blocked && (
        <Warning tone="danger" title="This part is blocked">
          {part.blockedReason || 'Check with a mentor before you work on it.'}
        </Warning>
      )}
      {part.removedFromCad && (
        <Warning tone="waiting" title="Removed from CAD">
          The robot may no longer need this part.
        </Warning>
      )}
      {part.changedSinceWork.length > 0 && (
        <Warning
          tone="waiting"
          title="Changed since work began"
          footer={canDecide && <Decision part={part} />}
        >
          {part.changedSinceWork.map(describeChange).join('\n')}
          {!canDecide && '\nAsk a mentor whether to keep what is made.'}
        </Warning>
      )}
    </>
  );
}

interface WarningProps {
  tone: 'danger' | 'waiting';
  title: string;
  footer?: ReactNode;
}

function Warning({ tone, title, footer, children }: PropsWithChildren<WarningProps>): ReactElement {
  return (
    <View className={`gap-3 rounded-2xl p-4 ${tone === 'danger' ? 'bg-danger' : 'bg-waiting'}`}>
      <View className="flex-row gap-3">
        <Icon as={tone === 'danger' ? Ban : TriangleAlert} tone="on-primary" size={24} />
        <View className="flex-1 gap-1">
          <Text role="heading" aria-level={2} variant="heading" tone="on-primary">
            {title}
          </Text>
          <Text tone="on-primary">{children}</Text>
        </View>
      </View>
      {footer}
    </View>
  );
}

function Decision({ part }: { part: Part }): ReactElement {
  const keep = useAction(() => saveOnline(workCalls.keep, { params: { id: part.id } }));
  const button = { variant: 'quiet', className: 'grow basis-28' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Keep"
        {...button}
        busy={keep.isPending}
        guarded={JSON.stringify(part.changedSinceWork)}
        onPress={() => keep.mutate()}
      />
      <RemakeButton part={part} label="Remake" {...button} />
    </View>
  );
}
