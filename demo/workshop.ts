import { randomUUID } from 'node:crypto';
import type { WriteReply } from '@/domain/writes';
import type { Context } from '@/server/core/context';
import type { App } from '@/server/core/http/types';
import { Client } from './client';
import { emailOf, MACHINES, PEOPLE, ROBOT_NAME, TEAM, type MachineName, type Person } from './sample/team';

/** The sample team's people, machines and robot, as the server knows them. */
export interface Workshop {
  teamId: string;
  robotId: string;
  season: number;
  admin: Client;
  people: Record<Person, { id: string; client: Client }>;
  machineIds: Record<MachineName, string>;
  /** Sends one write as if tapped just now, and returns its id. */
  tap: (person: Person, write: object) => Promise<string>;
}

async function mapEach<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  make: (value: Value, key: Key) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const entries = (Object.keys(record) as Key[]).map(async (key) => [key, await make(record[key], key)]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function openWorkshop(app: App, context: Context, password: string): Promise<Workshop> {
  const people = await mapEach(PEOPLE, async ({ displayName }, person) => {
    const account = { email: emailOf(person), displayName, password };
    const session = await new Client(app).call<{ token: string; user: { id: string } }>(
      'POST',
      '/auth/register',
      account,
    );
    return { id: session.user.id, client: new Client(app, session.token) };
  });
  const admin = people.dana.client;
  const { id: teamId } = await admin.call('POST', '/teams', TEAM);

  await mapEach(PEOPLE, async ({ role }, person) => {
    if (role === 'admin') return;
    const { code } = await admin.call<{ code: string }>('POST', `/teams/${teamId}/invites`, {
      role,
      days: 7,
    });
    await people[person].client.call('POST', '/join', { code });
  });
  const machineIds = await mapEach(
    MACHINES,
    async (machine) => (await admin.call('POST', `/teams/${teamId}/machines`, machine)).id,
  );
  const season = new Date().getFullYear();
  const { id: robotId } = await admin.call('POST', `/teams/${teamId}/robots`, { name: ROBOT_NAME, season });

  // Without a cursor, each reply would carry the whole team.
  const cursors = new Map<Person, string>();
  const tap: Workshop['tap'] = async (person, write) => {
    const [clientId, now] = [randomUUID(), context.now().toISOString()];
    const batch = {
      sentAt: now,
      since: cursors.get(person),
      writes: [{ ...write, clientId, tappedAt: now }],
    };
    const { results, changes } = await people[person].client.call<WriteReply>(
      'POST',
      `/teams/${teamId}/writes`,
      batch,
    );
    if (results[0]?.status !== 200) throw new Error(`A sample write was refused: ${results[0]?.message}`);
    cursors.set(person, changes.cursor);
    return clientId;
  };
  return { teamId, robotId, season, admin, people, machineIds, tap };
}
