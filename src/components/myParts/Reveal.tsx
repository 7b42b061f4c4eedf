import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTeamView } from '@/src/stores/team';
import type { TeamView } from '@/src/sync/teamView';

export type RevealProps = PropsWithChildren<{ when: (view: TeamView) => boolean }>;

/** Drawn unseen over its parent, and uncovered the moment that `when` holds. */
export function Reveal({ when, children }: RevealProps): ReactElement {
  const opacity = useTeamView(when) ? 1 : 0;
  return (
    <View aria-hidden pointerEvents="none" style={{ opacity }} className="absolute inset-0 bg-card">
      {children}
    </View>
  );
}
