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

const STOP = { fill: 'bg-danger', tone: 'on-primary', icon: Ban } as const;
const CAUTION = { fill: 'bg-caution', tone: 'on-caution', icon: TriangleAlert } as const;

export const hasWarning = (part: Part): boolean =>
  part.blocked || part.removedFromCad || part.changedSinceWork.length > 0;

/** The reasons to stop before cutting. They are the only solid colour on the screen. */
export function PartWarnings({ part }: { part: Part }): ReactElement {
  const canDecide = useTeamView(({ viewer }) => isManager(viewer.role));
  return (
    <>
      {part.blocked && (
        <Warning look={STOP} title="This part is blocked">
          {part.blockedReason || 'Check with a mentor before you work on it.'}
        </Warning>
      )}
      {part.removedFromCad && (
        <Warning look={CAUTION} title="Removed from CAD">
          The robot may no longer need this part.
        </Warning>
      )}
      {part.changedSinceWork.length > 0 && (
        <Warning
          look={CAUTION}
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
  look: typeof STOP | typeof CAUTION;
  title: string;
  footer?: ReactNode;
}

function Warning({ look, title, footer, children }: PropsWithChildren<WarningProps>): ReactElement {
  return (
    <View className={`gap-3 rounded-2xl p-4 ${look.fill}`}>
      <View className="flex-row gap-3">
        <Icon as={look.icon} tone={look.tone} size={24} />
        <View className="flex-1 gap-1">
          <Text role="heading" aria-level={2} variant="heading" tone={look.tone}>
            {title}
          </Text>
          <Text tone={look.tone}>{children}</Text>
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
