import { writeTeam } from '@/server/core/changes/teamTransaction';
import { ensureSubsystem } from '@/server/features/robots/subsystems';
import { addPart } from '../addPart';

/** Custom parts with no steps, "Bracket 1" (BRK-1) onwards, added in one commit. */
export function addManyParts(server, { team, robot }, count) {
  return writeTeam(server.context, team.id, async (tx) => {
    const subsystemId = await ensureSubsystem(tx, robot.id, 'Frame');
    const common = { robotId: robot.id, subsystemId, quantity: 1, classification: 'custom' } as const;
    const parts = [];
    for (let number = 1; number <= count; number++) {
      parts.push({
        id: await addPart(tx, { ...common, name: `Bracket ${number}`, partNumber: `BRK-${number}` }),
      });
    }
    return parts;
  });
}
