import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '../button';
import { Page } from '../page';
import { useCoversButtons } from './area';
import { SETTLE_MS } from './guard';

const CENTRE = { pageX: 150, pageY: 128 };
let box;
let acted;

beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  jest.useFakeTimers();
  acted = [];
  box = { x: 100, y: 100, width: 100, height: 56 };
  const report = (callback) => callback(box.x, box.y, box.width, box.height);
  Object.assign(View.prototype, {
    measure: (callback) => callback(0, 0, box.width, box.height, box.x, box.y),
    measureInWindow: report,
    measureLayout: (_contents, callback) => report(callback),
  });
});
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = () => screen.getByRole('button');

/** Sends what the phone's touch system would, so that React Native's own press handling runs too. */
function send(handler, point) {
  const touch = { ...point, timestamp: Date.now() };
  const nativeEvent = { ...touch, touches: [touch], changedTouches: [touch] };
  const currentTarget = { measure: View.prototype.measure };
  act(() => void button().props[handler]({ nativeEvent, currentTarget, persist() {} }));
}

async function touch([first, ...rest] = [CENTRE], holdMs = 80) {
  send('onResponderGrant', first);
  for (const point of rest) send('onResponderMove', point);
  await wait(holdMs);
  send('onResponderRelease', rest.at(-1) ?? first);
}

function Cover() {
  useCoversButtons();
  return null;
}

const Screen = ({ step = 'Cut', covered = false }) => (
  <Page>
    <Button label="Mark done" guarded={step} onPress={() => acted.push(step)} />
    {covered && <Cover />}
  </Page>
);

async function showSettled(element = <Screen />) {
  render(element);
  await wait(SETTLE_MS);
}

test('a button that has just appeared is disabled, and takes a tap half a second later', async () => {
  render(<IconButton icon={X} label="Dismiss" guarded onPress={() => acted.push('dismissed')} />);
  expect(button()).toBeDisabled();
  await touch();
  expect(acted).toEqual([]);
  await wait(SETTLE_MS);
  expect(button()).toBeEnabled();
  await touch();
  expect(acted).toEqual(['dismissed']);
});

test('a double tap acts once', async () => {
  await showSettled();
  await touch();
  await wait(200);
  await touch();
  expect(acted).toEqual(['Cut']);
});

const across = (...offsets) => offsets.map((offset) => ({ ...CENTRE, pageX: CENTRE.pageX + offset }));

test.each([
  ['a slow press', across(0), 900, ['Cut']],
  ['a finger that rolls', across(0, 6), 80, ['Cut']],
  ['a resting thumb', across(0), 2000, []],
  ['a drag of 12 px', across(0, 12), 80, []],
  ['a roll off the edge', across(47, 53), 80, []],
  ['a drag far away and back', across(0, 200, 0), 80, []],
])('%s', async (_name, path, holdMs, expected) => {
  await showSettled();
  await touch(path, holdMs);
  expect(acted).toEqual(expected);
});

test('a press that began too early doesn’t count by ending late', async () => {
  render(<Screen />);
  await touch([CENTRE], SETTLE_MS + 100);
  expect(acted).toEqual([]);
});

test('a press acts on what the button showed as it began', async () => {
  await showSettled();
  send('onResponderGrant', CENTRE);
  screen.rerender(<Screen step="Deburr" />);
  send('onResponderRelease', CENTRE);
  expect(acted).toEqual(['Cut']);
});

test.each([
  ['a new meaning', { step: 'Deburr' }, {}],
  ['a sheet closing', { covered: false }, {}],
  ['a shift', {}, { y: 110 }],
  ['a new size', {}, { width: 200 }],
])('%s starts the moment again', async (_name, props, newBox) => {
  await showSettled(<Screen covered />);
  Object.assign(box, newBox);
  screen.rerender(<Screen covered {...props} />);
  await wait(100);
  await touch();
  expect(acted).toEqual([]);
  await wait(SETTLE_MS);
  await touch();
  expect(acted).toHaveLength(1);
});

test('a tap that comes before a shift has been reported doesn’t count either', async () => {
  await showSettled();
  box.y = 110;
  await touch();
  expect(acted).toEqual([]);
});

test('contents that shrink start the moment again, once the page has scrolled', async () => {
  await showSettled();
  const scroller = screen.UNSAFE_getByType(ScrollView);
  for (const height of [2000, 1900]) fireEvent(scroller, 'contentSizeChange', 390, height);
  expect(button()).toBeEnabled();
  fireEvent.scroll(scroller);
  fireEvent(scroller, 'contentSizeChange', 390, 1800);
  expect(button()).toBeDisabled();
});

test('a page that renders again with nothing moved keeps its buttons live', async () => {
  await showSettled();
  screen.rerender(<Screen />);
  await wait(100);
  await touch();
  expect(acted).toEqual(['Cut']);
});

test('coming back to a screen starts the moment again', async () => {
  const addListener = jest.fn();
  await showSettled(
    <NavigationContext value={{ addListener } as any}>
      <Screen />
    </NavigationContext>,
  );
  const [, onFocus] = addListener.mock.calls.find(([event]) => event === 'focus');
  act(onFocus);
  expect(button()).toBeDisabled();
});

test('a screen reader presses it, even after a touch that became a scroll', async () => {
  await showSettled();
  send('onResponderGrant', CENTRE);
  send('onResponderMove', across(40)[0]);
  send('onResponderTerminate', across(40)[0]);
  fireEvent.press(button());
  fireEvent.press(button());
  expect(acted).toEqual(['Cut']);
});
