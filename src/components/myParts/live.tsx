import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTeamView } from '@/src/stores/team';
import type { PartView } from '@/src/sync/teamView';

export interface LiveProps {
  partId: string;
  read: (part: PartView) => string;
}

const useLive = ({ partId, read }: LiveProps): string =>
  useTeamView((view) => {
    const part = view.parts.get(partId);
    return part ? read(part) : '';
  });

/** Words about a part that change in a tap's own frame. They go inside a `Text`. */
export function LiveWords(props: LiveProps): string {
  return useLive(props);
}

/** An empty box whose classes do the same. */
export function LiveBox(props: LiveProps): ReactElement {
  return <View className={useLive(props)} />;
}
