import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import App from '@/App';
import { unreachable } from '@/src/lib/api/problem';
import { ME, resetDevice } from '@/src/testing/offlineApp';

const mockServer = jest.fn();
jest.mock('@/src/lib/api/client', () => ({
  createApi:
    (serverUrl) =>
    async ({ method, path }) =>
      mockServer(`${method} ${serverUrl}${path}`),
}));

afterEach(resetDevice);

test('a phone asks for the server’s address, says when it can’t connect, and keeps the token in the keychain', async () => {
  mockServer.mockRejectedValue(unreachable());
  render(<App />);
  const signIn = async () => fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await signIn();
  expect(await screen.findByText('Enter the address of your team’s server.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Server address'), ' 127.0.0.1:8080/app/ ');
  fireEvent.changeText(screen.getByLabelText('Email'), ME.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await signIn();
  expect(await screen.findByText(/^Connect to sign in/)).toBeOnTheScreen();

  mockServer.mockImplementation((call) =>
    call === 'POST http://127.0.0.1:8080/auth/login'
      ? { token: 'secret', user: ME }
      : Promise.reject(unreachable()),
  );
  await signIn();
  await screen.findByLabelText('Account');
  expect(JSON.parse(await SecureStore.getItemAsync('session'))).toMatchObject({
    serverUrl: 'http://127.0.0.1:8080',
    token: 'secret',
  });
});
