import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { logFault } from '@/src/lib/faultLog';
import { FetchAhead } from '@/src/lib/media/fetchAhead';
import { planMedia } from '@/src/lib/media/plan';
import { mediaFiles } from '@/src/lib/mediaFiles';
import { deviceTiming } from '@/src/lib/timing';
import { connection } from '@/src/stores/account';
import { useTeam, useTeamId } from '@/src/stores/team';

const RETRY_PICTURE_MS = 5000;
/** Planning reads every part, so it keeps clear of the tap that changed one. */
const REPLAN_AFTER_MS = 1000;

/** A local address for a picture: undefined while it is looked for, and null while there is none to be had. */
export function useMediaUri(key: string | null): string | null | undefined {
  const teamId = useTeamId();
  const offline = useTeam((state) => state.offline);
  // Asked again at each showing, since the file may have been given up for room.
  const { data, isError } = useQuery({
    queryKey: ['media', teamId, key, offline],
    queryFn: ({ signal }) => {
      const media = connection().mediaOf(teamId);
      return offline ? media.heldUri(key ?? '') : media.pictureUri(key ?? '', signal);
    },
    enabled: key !== null,
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_PICTURE_MS,
    placeholderData: (previous, query) => (query?.queryKey[2] === key ? previous : undefined),
  });
  return isError ? null : data;
}

/** Whether all of these files are on the device. Undefined in the moment before that is known. */
export function useIsOnDevice(keys: readonly string[]): boolean | undefined {
  const teamId = useTeamId();
  return useSyncExternalStore(mediaFiles.subscribe, () => {
    if (!useTeam.getState().view) return undefined;
    const held = keys.map((key) => connection().mediaOf(teamId).has(key));
    return held.includes(undefined) ? undefined : held.every(Boolean);
  });
}

/** Keeps the open team's pictures and files on the device, for a pit with no signal. */
export function useMediaPrefetch(): void {
  const teamId = useTeamId();
  const offline = useTeam((state) => state.offline);

  useEffect(() => {
    if (!teamId) return;
    const ports = { api: connection().api, logFault, ...deviceTiming };
    const fetchAhead = new FetchAhead(connection().mediaOf(teamId), ports, !offline);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const replan = (): void => {
      timer = undefined;
      const { team, view } = useTeam.getState();
      if (!view || team?.id !== teamId) return;
      fetchAhead.follow(planMedia(view)).catch((error: unknown) => logFault('Keeping files', error));
    };
    replan();
    const stopListening = useTeam.subscribe(({ view }, before) => {
      if (view !== before.view) timer ??= setTimeout(replan, REPLAN_AFTER_MS);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
      fetchAhead.stop();
    };
  }, [teamId, offline]);
}
