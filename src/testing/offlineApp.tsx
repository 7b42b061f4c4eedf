import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render } from '@testing-library/react-native';
import App from '@/App';
import { partSchema } from '@/domain/parts/parts';
import { deriveStatus } from '@/domain/parts/status';
import { keychain } from '../lib/keychain';
import { copyStorage } from '../lib/storage';
import { signOut } from '../stores/account';
import { useSession } from '../stores/session';
import { accountPrefix } from '../sync/accountSync';
import { SavedCopy } from '../sync/savedCopy';
import { applyChanges } from '../sync/teamCopy';

// A whole app takes a while to render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

const SERVER_URL = 'http://127.0.0.1:1';
const TEAM = { id: 'team', name: 'Test Team', number: 9999 };
const NOW = new Date().toISOString();
export const ME = { id: 'me', email: 'sam@example.org', displayName: 'Sam Student', createdAt: NOW };
export const TEAMMATE = { id: 'teammate', displayName: 'Tia Teammate', role: 'member' };
export const TEAM_PREFIX = `${accountPrefix(ME.id)}${TEAM.id}/`;

let idCount = 0;
const newId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
const nulls = (...names) => Object.fromEntries(names.map((name) => [name, null]));

export const doneBy = (userId, minutesAgo) => ({
  status: 'done',
  doneBy: userId,
  doneAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
  completionId: newId(),
});

/** A part of mine, as the server would send it. */
export function part(partNumber, stepFields, fields: { id?: string; [field: string]: unknown } = {}) {
  const { id = newId() } = fields;
  const steps = stepFields.map((step, index) => ({
    ...nulls('machineId', 'assigneeId', 'designerId', 'doneBy', 'doneAt', 'completionId'),
    ...{ id: newId(), partId: id, order: index + 1, status: 'todo', undoCount: 0 },
    ...(typeof step === 'string' ? { name: step } : step),
  }));
  const record = {
    ...nulls('cadPartId', 'description', 'vendor', 'material', 'designerId', 'drawingUrl'),
    ...nulls('thumbnailKey', 'drawingKey', 'cadFileKey', 'cadPartNumber', 'cadMaterial', 'cadQuantity'),
    ...{
      id,
      robotId: 'robot',
      subsystemId: 'intake',
      subsystemIds: ['intake'],
      fabricatorId: ME.id,
    },
    ...{ name: `Plate ${partNumber}`, partNumber, quantity: 1, classification: 'custom', priority: 3 },
    ...{ blocked: false, inCloudCad: false, removedFromCad: false, stepsVersion: 0, steps, updatedAt: NOW },
    ...fields,
  };
  return partSchema.parse({ ...record, status: deriveStatus(record) });
}

/** Leaves on the phone what an earlier, online visit would have: a session and a copy of the team. */
export async function prepareDevice(parts, role = 'member') {
  await keychain.write(JSON.stringify({ serverUrl: SERVER_URL, token: 'token', user: ME }));
  await AsyncStorage.setItem('preferences', JSON.stringify({ lastTeam: { ...TEAM, userId: ME.id } }));
  const team = {
    ...{ cursor: '1', reset: true, role, serverTime: new Date().toISOString(), includedWrites: [], parts },
    members: [{ ...ME, role }, TEAMMATE],
    robots: [{ id: 'robot', teamId: TEAM.id, name: 'Test Robot', season: 2027, active: true }],
    subsystems: [{ id: 'intake', robotId: 'robot', name: 'Intake', cadElementId: null }],
    machines: [{ id: 'router', teamId: TEAM.id, name: 'Router', type: 'router' }],
  };
  await new SavedCopy({ copyStorage, random: Math.random }, TEAM_PREFIX).save(
    applyChanges(null, team, Date.now()),
  );
}

/** The whole app, with its real queue and storage, opened with no signal. */
export async function launchOffline(parts, role?) {
  await prepareDevice(parts, role);
  render(<App />);
}

export async function resetDevice() {
  await act(() => signOut());
  await AsyncStorage.clear();
  act(() => useSession.setState({ restored: false }));
}

export const queuedWrites = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queue/')).sort();
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text).write);
};
