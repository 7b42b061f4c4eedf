import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  doneBy,
  launchOffline,
  ME,
  part,
  queuedWrites,
  resetDevice,
  TEAMMATE,
} from '@/src/testing/offlineApp';
import { press } from '@/src/testing/press';

afterEach(resetDevice);

const row = (partNumber) => within(screen.getByTestId(`part-${partNumber}`));
const shownParts = () =>
  screen.getAllByTestId(/^part-/).map(({ props }) => props.testID.slice('part-'.length));
const findDoneButton = () => screen.findByRole('button', { name: /^Done next step/ });

test('says so when nothing is assigned', async () => {
  await launchOffline([part('A', ['Cut'], { fabricatorId: TEAMMATE.id })]);
  expect(await screen.findByText('No parts assigned to you.')).toBeOnTheScreen();
});

test('lists what is ready by priority, then what waits and why, and folds away what is finished', async () => {
  await launchOffline([
    part('finished', [{ name: 'Cut', ...doneBy(ME.id, 60) }]),
    part('waiting', [{ name: 'Turn', assigneeId: TEAMMATE.id }]),
    part('low', ['Cut'], { priority: 4 }),
    part('urgent', [{ name: 'Cut', machineId: 'router' }], { priority: 1 }),
  ]);
  await screen.findByText('Ready for you');
  expect(shownParts()).toEqual(['urgent', 'low', 'waiting']);
  expect(row('urgent').getByText('Next: Cut · Router')).toBeOnTheScreen();
  expect(row('waiting').getByText('Waiting on Tia Teammate')).toBeOnTheScreen();
  expect(row('waiting').queryByRole('button')).toBeNull();
  expect(screen.getByText('1 of 3 steps done')).toBeOnTheScreen();
});

test('a double tap queues one mark, which shows the clock and can be undone', async () => {
  const plate = part('A', ['Cut', 'Deburr', 'Tap']);
  await launchOffline([plate]);
  const button = await findDoneButton();
  expect(button).toHaveAccessibleName('Done next step: Cut on A');
  await press(button);
  fireEvent.press(button);

  expect(await screen.findByLabelText('Waiting to send')).toBeOnTheScreen();
  expect(row('A').getByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();

  await waitFor(() => expect(screen.getByRole('button', { name: /^Done next step/ })).toBeEnabled());
  await press(screen.getByRole('button', { name: 'Undo: Cut on A' }));
  await screen.findByText('0 of 3 done');
  const [mark, ...rest] = await queuedWrites();
  expect(mark).toMatchObject({ type: 'completeStep', stepId: plate.steps[0].id });
  expect(rest).toMatchObject([{ type: 'undoStep', completionId: mark.clientId }]);
});

test('with storage full, a tap says so and shows nothing as done', async () => {
  await launchOffline([part('A', ['Cut'])]);
  const button = await findDoneButton();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await press(button);

  expect(await screen.findByText(/^That wasn’t saved: this device’s storage is full/)).toBeOnTheScreen();
  expect(row('A').getByText('0 of 1 done')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: /^Done next step/ })).toBeEnabled());
});

test('offers open work to someone with no parts, and nothing that is removed or to be bought', async () => {
  const nobodys = { fabricatorId: null };
  await launchOffline([
    part('open', ['Cut'], nobodys),
    part('removed', ['Cut'], { ...nobodys, removedFromCad: true }),
    part('bought', ['Received'], { ...nobodys, classification: 'cots' }),
  ]);
  await screen.findByText('Open to anyone');
  expect(screen.getByText('No parts assigned to you.')).toBeOnTheScreen();
  expect(shownParts()).toEqual(['open']);
});

test('a count queues the change, and a mark what the row showed', async () => {
  await launchOffline([part('A', ['Cut', 'Tap'], { quantity: 11 }), part('single', ['Cut'])]);
  fireEvent.press(await screen.findByRole('button', { name: '0 of 11, count pieces: Cut on A' }));
  fireEvent.changeText(await screen.findByLabelText('Pieces finished, of 11'), '6');
  fireEvent.press(screen.getByRole('button', { name: 'One more' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Add 7 pieces' }));
  await screen.findByText('7 of 11');
  await press(await screen.findByRole('button', { name: 'Done next step: Cut on A' }));
  await screen.findByText('1 of 2 done');

  expect(await queuedWrites()).toMatchObject([
    { type: 'countPieces', delta: 7, stepName: 'Cut' },
    { type: 'completeStep', stepName: 'Cut', quantity: 11 },
  ]);
  expect(row('single').getAllByRole('button')).toHaveLength(1);
});
