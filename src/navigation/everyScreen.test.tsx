import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import App from '@/App';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { queryClient } from '../lib/queryClient';
import { signOut } from '../stores/account';
import { useSession } from '../stores/session';
import { withSampleTeam } from '../testing/onlineApp';
import { press } from '../testing/press';
import { sampleProps, SHEETS } from '../testing/sheets';
import { navigationRef } from './linking';
import type { ScreenName } from './routes';
import { SCREENS } from './screens';
import { SIGNED_OUT_SCREENS, TABS } from './tabs';

const server = withSampleTeam();
const { insets } = initialWindowMetrics;
const NAMES = Object.keys(SCREENS) as ScreenName[];

// The first upload starts the server's worker.
configure({ asyncUtilTimeout: 20_000 });
afterEach(() => jest.restoreAllMocks());
afterAll(signOut);

async function openAsAdmin() {
  if (!useSession.getState().user) return server.launch('dana');
  render(<App />);
  await screen.findByRole('tab', { name: 'My Parts' });
}

async function expectLoaded() {
  await waitFor(() => {
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
    expect(queryClient.isFetching({ predicate: ({ queryKey }) => queryKey[0] !== 'media' })).toBe(0);
  });
  expect(
    screen.UNSAFE_getAllByType(ErrorBoundary).filter(({ instance }) => instance.state.failed),
  ).toHaveLength(0);
  expect(screen.queryByText('Couldn’t load this')).toBeNull();
}

async function goTo(name: ScreenName, params?) {
  const tab = TABS.find(({ screens }) => screens.includes(name));
  const navigate = navigationRef.navigate as any;
  if (tab) navigate('Home', { screen: tab.name, params: { screen: name, params } });
  else navigate(name, params);
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
  await waitFor(() => screen.UNSAFE_getByType(SCREENS[name].component));
  await expectLoaded();
}

/** All the padding on that side between an element and the window. Classes aren't applied here. */
function paddingAround(element, side) {
  const own = typeof element.type === 'string' ? (StyleSheet.flatten(element.props.style)?.[side] ?? 0) : 0;
  return own + (element.parent ? paddingAround(element.parent, side) : 0);
}

describe('signed out', () => {
  test.each(SIGNED_OUT_SCREENS)(
    '%s renders, and clears the status bar by a header or by padding',
    async (name) => {
      render(<App />);
      await screen.findByRole('button', { name: 'Sign in' });
      await goTo(name);
      const top = paddingAround(screen.getByLabelText('Email'), 'paddingTop');
      expect(top).toBe(name === 'SignIn' ? insets.top : 0);
      expect(paddingAround(screen.getByLabelText('Email'), 'paddingBottom')).toBe(insets.bottom);
    },
  );
});

describe('signed in', () => {
  test.each(NAMES.filter((name) => !SIGNED_OUT_SCREENS.includes(name)))(
    '%s renders the sample team',
    async (name) => {
      await openAsAdmin();
      const { part, item } = sampleProps();
      await goTo(name, {
        partId: part.id,
        itemId: item.id,
        token: 'token',
        code: 'ABCD2345',
        server: server.url,
      });
    },
  );

  test('the tab bar clears the home bar, and leaves that to a drawing, which has the whole screen', async () => {
    await openAsAdmin();
    expect(paddingAround(screen.getByRole('tab', { name: 'BOM' }), 'paddingBottom')).toBe(insets.bottom);
    await goTo('Drawing', { partId: sampleProps().part.id });
    expect(screen.queryByRole('tab')).toBeNull();
    expect(paddingAround(await screen.findByTestId('drawing-frame'), 'paddingBottom')).toBe(insets.bottom);
  });

  test.each(SHEETS)('$name opens over the tab bar, clear of the home bar', async ({ Opener, presses }) => {
    // In place of a screen, so that it has all that a screen has around it.
    jest.replaceProperty(SCREENS, 'Machines', { ...SCREENS.Machines, component: Opener });
    await openAsAdmin();
    await goTo('Machines');
    for (const label of presses) await press((await screen.findAllByText(label))[0]);
    const close = await screen.findByLabelText('Close');
    await expectLoaded();
    expect(paddingAround(close, 'paddingBottom')).toBe(insets.bottom);
    // A question would outlast its test.
    if (presses.length > 0) fireEvent.press(close);
  });
});
