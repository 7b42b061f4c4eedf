import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FixedStrip } from '@/components/ui/fixed-strip';
import { Text } from '@/components/ui/text';
import type { Standing } from '@/domain/myParts';
import { countDone } from '@/domain/status';
import type { PartView } from '@/src/sync/teamView';
import { QueuedClock } from '../part/badges';
import { LiveBox, LiveWords } from './live';
import { standingIn, type Shop } from './shop';

interface Props {
  part: PartView;
  shop: Shop;
  /** Above a button, the row must keep its height from step to step. */
  fixedHeight: boolean;
}

/** The next step with its machine, and how many steps are done. */
export function RowProgress({ part, shop, fixedHeight }: Props): ReactElement {
  const { waitingOn } = standingIn(shop, part);
  const Area = fixedHeight ? FixedStrip : View;
  return (
    <Area className={fixedHeight ? 'gap-2 web:h-[3.25rem]' : 'gap-2'}>
      <View className="flex-row items-center gap-2">
        <Text variant="strong" numberOfLines={fixedHeight ? 1 : undefined} className="steady flex-1">
          <LiveWords partId={part.id} read={(latest) => headline(standingIn(shop, latest).standing)} />
          <Text tone="muted" className="font-normal">
            <LiveWords partId={part.id} read={(latest) => machineNote(shop, latest)} />
          </Text>
        </Text>
        {part.queued && <QueuedClock />}
      </View>
      {waitingOn && !fixedHeight && (
        <Text variant="smallStrong" tone="waiting" className="-mt-1">
          Waiting on {waitingOn}
        </Text>
      )}
      {part.steps.length > 0 && <StepMeter part={part} />}
    </Area>
  );
}

/** A segment per step, and the count in words. */
function StepMeter({ part }: { part: PartView }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="flex-1 flex-row gap-1">
        {part.steps.map(({ id }, index) => (
          <LiveBox key={id} partId={part.id} read={({ steps }) => segment(steps[index]?.status === 'done')} />
        ))}
      </View>
      <Text variant="small" tone="muted">
        <LiveWords partId={part.id} read={({ steps }) => `${countDone(steps)} of ${steps.length} done`} />
      </Text>
    </View>
  );
}

const segment = (done: boolean): string => `h-1.5 flex-1 rounded-full ${done ? 'bg-done' : 'bg-hairline'}`;

const HEADLINES = {
  blocked: 'On hold: check with a mentor',
  noSteps: 'No steps yet',
  finished: 'All steps done',
};

const headline = (standing: Standing): string =>
  'step' in standing ? `Next: ${standing.step.name}` : HEADLINES[standing.kind];

function machineNote(shop: Shop, part: PartView): string {
  const { standing } = standingIn(shop, part);
  const machine = 'step' in standing && shop.machines.get(standing.step.machineId ?? '');
  return machine ? ` · ${machine.name}` : '';
}
