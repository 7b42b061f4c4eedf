import { useEffect, useLayoutEffect, useRef } from 'react';
import { readChanges } from '@/domain/api/sync';
import { teamCalls } from '@/domain/api/teams';
import { robotLinkedTo, type CadPlace } from '@/domain/cad/panel';
import type { Team } from '@/domain/teams/teams';
import { PANEL } from '@/src/navigation/panel';
import { connection } from '@/src/stores/account';
import { useSession } from '@/src/stores/session';
import { useTeam } from '@/src/stores/team';

const useLinkedRobotId = (): string | undefined =>
  useTeam(({ view }) => (PANEL && view ? robotLinkedTo(PANEL, view.cadLinks.values()) : undefined));

/** In the side panel, starts on the robot linked to the open document. Another can still be chosen. */
export function usePanelRobot(chooseRobot: (robotId: string) => void): void {
  const robotId = useLinkedRobotId();
  useLayoutEffect(() => {
    if (robotId) chooseRobot(robotId);
  }, [robotId, chooseRobot]);
}

/** In the side panel, looks once among the person's other teams for a document that the open one hasn't linked. */
export function usePanelTeam(): void {
  const userId = useSession(({ user }) => user?.id);
  const awaitingCopy = useTeam(({ team, view }) => team !== null && view === null);
  const isLinked = useLinkedRobotId() !== undefined;
  const lookedFor = useRef<string>(undefined);

  useEffect(() => {
    if (!PANEL?.documentId || !userId || awaitingCopy || lookedFor.current === userId) return;
    lookedFor.current = userId;
    if (isLinked) return;
    findOtherTeam(PANEL)
      .then((team) => team && useSession.getState().user?.id === userId && connection().openTeam(team))
      // Offline, the panel stays on the team that it has.
      .catch(() => {});
  }, [userId, awaitingCopy, isLinked]);
}

async function findOtherTeam(place: CadPlace): Promise<Team | undefined> {
  const { api } = connection();
  const { teams } = await api(teamCalls.list, {});
  for (const team of teams.filter(({ id }) => id !== useTeam.getState().team?.id)) {
    const { cadLinks = [] } = await api(readChanges, { params: { id: team.id } });
    if (robotLinkedTo(place, cadLinks)) return team;
  }
  return undefined;
}
