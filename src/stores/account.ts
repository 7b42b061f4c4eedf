import { z } from 'zod';
import { accountCalls } from '@/domain/api/accounts';
import { sessionSchema, type AccountDeletion, type Session, type User } from '@/domain/teams/accounts';
import { createApi } from '../lib/api/client';
import { ApiProblem, isProblem } from '../lib/api/problem';
import { logFault } from '../lib/faultLog';
import { parseJson } from '../lib/json';
import { keychain } from '../lib/keychain';
import { queryClient } from '../lib/queryClient';
import { queueStorage } from '../lib/storage';
import { deviceTiming } from '../lib/timing';
import { protectStorage } from '../lib/webInstall';
import { accountPrefix } from '../sync/accountSync';
import { RetryLoop } from '../sync/retryLoop';
import { sentPrefix } from '../sync/sentLog';
import { Connection, type Account } from './connection';
import { loadPreferences, setPreferences, usePreferences } from './preferences';
import { useSession } from './session';

const savedSessionSchema = sessionSchema.extend({ serverUrl: z.string() });
type SavedSession = z.infer<typeof savedSessionSchema>;

const ANOTHER_SERVER = 'The server at that address doesn’t know your sign-in. To use it, sign out first.';

let current: { session: SavedSession; connection: Connection } | null = null;

function signedIn(): NonNullable<typeof current> {
  if (!current) throw new Error('Sign in first.');
  return current;
}

/** The signed-in person's API client, sync and media. */
export const connection = (): Connection => signedIn().connection;

export function currentAccount(): Account {
  const { serverUrl, user } = signedIn().session;
  return { serverUrl, userId: user.id };
}

/** Reopens the last session with no network. A keychain that throws is locked, not empty, so it is asked again. */
export const sessionRestorer = new RetryLoop(
  { ...deviceTiming, logFault },
  'Restoring the session',
  async () => {
    if (useSession.getState().restored) return 'done';
    const [saved] = await Promise.all([keychain.read(), loadPreferences()]);
    const session = parseJson(savedSessionSchema, saved);
    if (session) connect(session);
    useSession.setState({ restored: true });
    return 'done';
  },
);

export async function signIn(serverUrl: string, { token, user }: Session): Promise<void> {
  if (current) await signOut();
  const session = { serverUrl, token, user };
  await keychain.write(JSON.stringify(session));
  setPreferences({ serverUrl });
  connect(session);
}

export async function signOut(): Promise<void> {
  // Offline, the token can't be revoked, but this device forgets it all the same.
  current?.connection.api(accountCalls.signOut, {}).catch(() => {});
  await disconnect({ expired: false });
}

/** Unlike signing out, this leaves nothing on the device: nobody will return for the queue. */
export async function deleteAccount(body: AccountDeletion): Promise<void> {
  const { userId } = currentAccount();
  await connection().api(accountCalls.remove, { body });
  await disconnect({ expired: false });
  const choices = Object.entries(usePreferences.getState().choices);
  setPreferences({
    lastTeam: null,
    choices: Object.fromEntries(choices.filter(([key]) => !key.startsWith(userId))),
  });
  for (const prefix of [accountPrefix(userId), sentPrefix(accountPrefix(userId))])
    await queueStorage.remove(await queueStorage.keys(prefix));
}

/** Follows the server to a new address, once it has answered there as the one that this person is signed in to. */
export async function changeServerAddress(serverUrl: string): Promise<void> {
  const moving = signedIn();
  // Whatever else is at a mistyped address is never sent the token.
  await createApi(serverUrl)(accountCalls.signInOptions, {});
  await createApi(serverUrl, moving.session.token)(accountCalls.read, {}).catch((error: unknown) => {
    throw isProblem(error, 'signedOut') ? new ApiProblem('refused', ANOTHER_SERVER) : error;
  });
  if (current !== moving) return;
  const session = { ...moving.session, serverUrl };
  await keychain.write(JSON.stringify(session));
  moving.session = session;
  setPreferences({ serverUrl });
  moving.connection.moveTo(serverUrl);
  void queryClient.invalidateQueries();
}

export async function updateUser(user: User): Promise<void> {
  if (!current) return;
  current.session = { ...current.session, user };
  useSession.setState({ user });
  await keychain.write(JSON.stringify(current.session));
}

function connect(session: SavedSession): void {
  const { serverUrl, token, user } = session;
  const opened = new Connection({ serverUrl, userId: user.id }, token, () => {
    if (current?.connection === opened) void disconnect({ expired: true });
  });
  current = { session, connection: opened };
  const { lastTeam } = usePreferences.getState();
  if (lastTeam?.userId === user.id) opened.openTeam(lastTeam);
  useSession.setState({ user, expired: false });
  protectStorage();
}

async function disconnect({ expired }: { expired: boolean }): Promise<void> {
  const closing = current?.connection.close();
  current = null;
  useSession.setState({ user: null, expired });
  queryClient.clear();
  await Promise.all([keychain.clear(), closing]);
}
