import { randomUUID } from 'node:crypto';
import { DEFAULT_PRIORITY, partNumberKey } from '@/domain/parts/parts';
import { writeTeam } from '@/server/core/changes/teamTransaction';
import { insertAll } from '@/server/core/db/bulk';
import { startSession } from '@/server/core/http/sessions';
import { ensureSubsystem } from '@/server/features/robots/subsystems';
import { addMember } from '@/server/features/teams/members';
import { clientFor } from '@/server/testing/people';

const SUBSYSTEMS = ['Drivetrain', 'Intake', 'Shooter', 'Climber', 'Electronics'];
const STEPS = ['Router', 'Deburr', 'Tap'];

/** Straight into the database, skipping the password hash that is meant to be slow. */
async function seedPerson({ url, context }, displayName) {
  const createdAt = context.now().toISOString();
  const user = { id: randomUUID(), email: `${randomUUID()}@example.org`, displayName, createdAt };
  await insertAll(context.db, 'users', [user]);
  const token = await startSession(context, user.id);
  return { ...user, user, token, ...clientFor(url, token) };
}

/**
 * A team with an admin, `members` members and a robot of `parts` three-step parts, which the members take in
 * turn. `server` is `{url, context}`: what `startServer` returns, or what `withDatabase` passes.
 */
export async function seedTeam(server, { parts: partCount, members: memberCount = 10 }) {
  const admin = await seedPerson(server, 'Ada Admin');
  const team = await admin.post('/teams', { name: 'Bench Team', number: 9999 });
  const members = [];
  while (members.length < memberCount)
    members.push(await seedPerson(server, `Student ${members.length + 1}`));

  await writeTeam(server.context, team.id, async (tx) => {
    for (const member of members) await addMember(tx, member.id, 'member');
  });
  return {
    team,
    admin,
    members,
    ...(await seedRobot(server, { team, admin, members }, { parts: partCount })),
  };
}

/** One more robot for a team, with parts like those of `seedTeam`. */
export async function seedRobot(
  server,
  { team, admin, members = [admin] },
  { parts: partCount, season = 2027, active = true },
) {
  const added = await admin.post(`/teams/${team.id}/robots`, { name: 'Bench Robot', season });
  const robot = active ? added : await admin.patch(`/robots/${added.id}`, { active });

  return writeTeam(server.context, team.id, async (tx) => {
    const subsystemIds = [];
    for (const name of SUBSYSTEMS) subsystemIds.push(await ensureSubsystem(tx, robot.id, name));

    const made = { teamId: team.id, createdAt: tx.now };
    const parts = Array.from({ length: partCount }, (_, index) => {
      const subsystemId = subsystemIds[index % SUBSYSTEMS.length];
      const partNumber = `27-P-${String(index + 1).padStart(4, '0')}`;
      return {
        ...made,
        id: randomUUID(),
        robotId: robot.id,
        subsystemId,
        subsystemIds: JSON.stringify([subsystemId]),
        name: `${SUBSYSTEMS[index % SUBSYSTEMS.length]} plate ${index + 1}`,
        partNumber,
        partNumberKey: partNumberKey(partNumber),
        material: 'Aluminum 6061',
        quantity: 1 + (index % 4),
        classification: 'custom' as const,
        priority: DEFAULT_PRIORITY,
        updatedAt: tx.now,
      };
    });
    const steps = parts.flatMap((part, index) =>
      STEPS.map((name, position) => ({
        ...made,
        id: randomUUID(),
        partId: part.id,
        order: position + 1,
        name,
        assigneeId: members[index % members.length].id,
      })),
    );
    await insertAll(tx.db, 'parts', parts);
    await insertAll(tx.db, 'steps', steps);
    return { robot, parts, steps };
  });
}
