import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { accountCalls } from '@/domain/api/accounts';
import { readChanges } from '@/domain/api/sync';
import { keychain } from '../lib/keychain';
import { queryClient } from '../lib/queryClient';
import { launchOffline, part, queuedWrites, resetDevice } from '../testing/offlineApp';
import { withSampleTeam } from '../testing/onlineApp';
import { reachableServers } from '../testing/phoneNetwork';
import { press } from '../testing/press';

const server = withSampleTeam();
afterEach(resetDevice);

const savedAddress = async () => JSON.parse(await keychain.read()).serverUrl;

async function enterServerAddress(address) {
  fireEvent.press(await screen.findByLabelText('Account'));
  fireEvent.press(await screen.findByText('Server address'));
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
}

test('when the server moves, its new address sends what waited, with nobody signed out', async () => {
  await server.launch('maya');
  reachableServers.clear();
  await press((await screen.findAllByRole('button', { name: /^Done next step/ }))[0]);
  await waitFor(async () => expect(await queuedWrites()).toHaveLength(1));
  const [{ stepId }] = await queuedWrites();

  const moved = server.url.replace('127.0.0.1', 'localhost');
  await enterServerAddress(new URL(moved).host);
  expect(await screen.findByText(/nothing answered at http:\/\/localhost/)).toBeOnTheScreen();
  expect(await savedAddress()).toBe(server.url);

  reachableServers.add(moved);
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }));
  await waitFor(async () => expect(await queuedWrites()).toEqual([]));
  expect(await savedAddress()).toBe(moved);
  reachableServers.add(server.url);
  const { api, team } = await server.sessionOf('dana');
  const { parts } = await api(readChanges, { params: { id: team.id } });
  expect(parts.flatMap(({ steps }) => steps).find(({ id }) => id === stepId).status).toBe('done');
});

test('the address of some other team’s server is refused, and signs nobody out', async () => {
  await launchOffline([part('A', ['Cut'])]);
  const before = await savedAddress();
  await enterServerAddress(server.url);
  expect(await screen.findByText(/doesn’t know your sign-in/)).toBeOnTheScreen();
  expect(await savedAddress()).toBe(before);
  expect(screen.getByText('Plate A', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an online read is made again on a return to the app', async () => {
  await server.launch('leo');
  fireEvent.press(await screen.findByLabelText('Account'));
  await screen.findByText('leo@example.org');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const { api } = await server.sessionOf('leo');
  await api(accountCalls.rename, { body: { displayName: 'Leo on another phone' } });

  for (const state of ['background', 'active'])
    for (const [, onChange] of jest.mocked(AppState.addEventListener).mock.calls) onChange(state as never);
  expect(await screen.findByText('Leo on another phone')).toBeOnTheScreen();
});
