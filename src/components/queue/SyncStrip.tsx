import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { SOFT_FILLS } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { COLUMN } from '@/components/ui/page';
import { useCoversButtons } from '@/components/ui/press/area';
import { Text } from '@/components/ui/text';
import { counted, joinDetails } from '@/domain/common/wording';
import { useSettled } from '@/src/hooks/common/useSettled';
import type { Outdated } from '@/src/lib/api/problem';
import { REOPENS_OFFLINE } from '@/src/lib/webInstall';
import type { Navigation } from '@/src/navigation/routes';
import { countNotices, countWaiting, useQueues } from '@/src/stores/queue';
import { useTeam, useTeamView } from '@/src/stores/team';

const LINGER_MS = 1500;
const OUTDATED_LABELS = { appOutdated: 'Update this app', serverOutdated: 'The server needs updating' };

/** Says when the app is offline, writes are waiting or one was refused. It sits at the bottom, where appearing moves no row. */
export function SyncStrip(): ReactElement | null {
  const offline = useTeam((state) => state.offline);
  const waiting = useQueues(countWaiting);
  const outdated = useTeam((state) => state.outdated);
  const notices = useQueues(countNotices);
  // On a good connection a write is gone in a blink, and the strip shouldn't flash for it.
  const lingering = useSettled(waiting > 0, LINGER_MS) && waiting > 0;
  // My Parts and the order list are incomplete without it.
  const lacksActiveRobot = useTeamView(({ pendingRobots, robots }) =>
    pendingRobots.some((id) => robots.get(id)?.active),
  );
  const incomplete = useSettled(lacksActiveRobot, LINGER_MS) && lacksActiveRobot;
  if (!offline && !outdated && !incomplete && !lingering && notices === 0) return null;
  return (
    <Strip
      offline={offline}
      outdated={outdated}
      incomplete={incomplete}
      waiting={waiting}
      notices={notices}
    />
  );
}

interface StripProps {
  offline: boolean;
  outdated: Outdated | null;
  incomplete: boolean;
  waiting: number;
  notices: number;
}

const Strip = memo(function Strip({
  offline,
  outdated,
  incomplete,
  waiting,
  notices,
}: StripProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  useCoversButtons();
  const tone = notices > 0 ? 'danger' : 'waiting';
  const summary = [
    notices > 0 && `${counted(notices, 'change')} not saved`,
    offline && 'Offline',
    outdated && OUTDATED_LABELS[outdated],
    incomplete && 'Older robots still to download',
    waiting > 0 && `${counted(waiting, 'change')} waiting`,
    offline && !REOPENS_OFFLINE && 'Keep this tab open',
  ];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Queue')}
      className={`active:opacity-70 ${SOFT_FILLS[tone]}`}
    >
      <View className={`${COLUMN} min-h-11 flex-row items-center gap-2 px-5 py-1`}>
        <Icon as={notices > 0 ? CircleAlert : offline ? CloudOff : Clock} tone={tone} size={18} />
        <Text aria-live="polite" variant="smallStrong" tone={tone} className="flex-1">
          {joinDetails(...summary)}
        </Text>
        <Icon as={ChevronRight} tone={tone} size={18} />
      </View>
    </Pressable>
  );
});
