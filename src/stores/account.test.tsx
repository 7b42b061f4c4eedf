import * as SecureStore from 'expo-secure-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import App from '@/App';
import { part, prepareDevice, resetDevice } from '../testing/offlineApp';
import { useSession } from './session';

afterEach(resetDevice);

test('a keychain that throws while the phone is locked signs nobody out and wipes nothing', async () => {
  await prepareDevice([part('A', ['Cut'])]);
  const read = jest.mocked(SecureStore.getItemAsync);
  read.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  const usersOnceRestored = new Set();
  const stopWatching = useSession.subscribe(
    ({ restored, user }) => restored && usersOnceRestored.add(user?.id),
  );

  render(<App />);
  expect(await screen.findByText('Plate A')).toBeOnTheScreen();
  stopWatching();
  expect(read).toHaveBeenCalledTimes(2);
  expect([...usersOnceRestored]).toEqual(['me']);
});

test('a reinstall doesn’t open the account that the keychain still holds', async () => {
  await prepareDevice([part('A', ['Cut'])]);
  await AsyncStorage.clear();
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
