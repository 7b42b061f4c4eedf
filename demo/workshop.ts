import { randomUUID } from 'node:crypto';
import { accountCalls } from '@/domain/api/accounts';
import { machineCalls } from '@/domain/api/machines';
import { robotCalls } from '@/domain/api/robots';
import { sendWrites } from '@/domain/api/sync';
import { teamCalls } from '@/domain/api/teams';
import type { WriteRequest } from '@/domain/writes';
import { Client, type Send, type ServerClock } from './client';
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
  sendWrite: (person: Person, write: WriteRequest) => Promise<string>;
}

async function mapEach<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  make: (value: Value, key: Key) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const entries = (Object.keys(record) as Key[]).map(async (key) => [key, await make(record[key], key)]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function openWorkshop(send: Send, clock: ServerClock, password: string): Promise<Workshop> {
  const people = await mapEach(PEOPLE, async ({ displayName }, person) => {
    const account = { email: emailOf(person), displayName, password };
    const session = await new Client(send).call(accountCalls.register, { body: account });
    return { id: session.user.id, client: new Client(send, session.token) };
  });
  const admin = people.dana.client;
  const { id: teamId } = await admin.call(teamCalls.create, { body: TEAM });
  const params = { id: teamId };

  await mapEach(PEOPLE, async ({ role }, person) => {
    if (role === 'admin') return;
    const { code } = await admin.call(teamCalls.invite, { params, body: { role, days: 7 } });
    await people[person].client.call(teamCalls.join, { body: { code } });
  });
  const machineIds = await mapEach(
    MACHINES,
    async (machine) => (await admin.call(machineCalls.add, { params, body: machine })).id,
  );
  const season = new Date().getFullYear();
  const { id: robotId } = await admin.call(robotCalls.add, { params, body: { name: ROBOT_NAME, season } });

  const sendWrite: Workshop['sendWrite'] = async (person, write) => {
    const [clientId, now] = [randomUUID(), clock.now().toISOString()];
    const batch = {
      sentAt: now,
      brief: true,
      writes: [{ ...write, clientId, tappedAt: now }],
    };
    const { results } = await people[person].client.call(sendWrites, { params, body: batch });
    if (results[0]?.status !== 200) throw new Error(`A sample write was refused: ${results[0]?.message}`);
    return clientId;
  };
  return { teamId, robotId, season, admin, people, machineIds, sendWrite };
}
