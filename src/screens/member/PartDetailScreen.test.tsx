import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { mediaFiles } from '@/src/lib/mediaFiles';
import {
  doneBy,
  launchOffline,
  ME,
  part,
  queuedWrites,
  resetDevice,
  TEAM_PREFIX,
  TEAMMATE,
} from '@/src/testing/offlineApp';
import { press, settled } from '@/src/testing/press';

afterEach(resetDevice);

async function openPart(record, role?) {
  await launchOffline([record], role);
  fireEvent.press(await screen.findByText(record.name, { exact: false }));
  await screen.findByTestId('step-1');
}
const step = (order) => within(screen.getByTestId(`step-${order}`));
const REASON = 'Tap is assigned to Tia Teammate. Only they or a mentor can mark it done.';

test('a member’s locked step says why before the tap and again on it, and queues nothing', async () => {
  await openPart(part('A', ['Cut', { name: 'Tap', assigneeId: TEAMMATE.id }]));
  expect(screen.getAllByText(REASON)).toHaveLength(1);
  await press(step(2).getByRole('button', { name: 'Mark done: Tap (locked)' }));
  await waitFor(() => expect(screen.getAllByText(REASON)).toHaveLength(2));
  expect(await queuedWrites()).toEqual([]);
});

test('a mentor may mark anyone’s step, out of order, and undo any mark with no countdown', async () => {
  const steps = [
    { name: 'Cut', ...doneBy(TEAMMATE.id, 600) },
    'Deburr',
    { name: 'Tap', assigneeId: TEAMMATE.id },
  ];
  await openPart(part('A', steps), 'mentor');
  await settled(step(1).getByRole('button', { name: 'Undo: Cut' }));
  await press(step(3).getByRole('button', { name: 'Mark done: Tap' }));
  expect(await step(3).findByText(/^Done by you/)).toBeOnTheScreen();
  expect(step(3).getByLabelText('Waiting to send')).toBeOnTheScreen();
});

test('a member can undo only their own mark of the last 10 minutes', async () => {
  await openPart(
    part('A', [
      { name: 'Cut', ...doneBy(ME.id, 11) },
      { name: 'Drill', ...doneBy(TEAMMATE.id, 1) },
      { name: 'Deburr', ...doneBy(ME.id, 4.1) },
      'Tap',
    ]),
  );
  expect(step(1).getByRole('button')).toHaveAccessibleName('Ask a mentor to undo: Cut');
  expect(step(2).queryByRole('button')).toBeNull();
  expect(step(2).getByText(/^Done by Tia Teammate/)).toBeOnTheScreen();
  await settled(step(3).getByRole('button', { name: /^Undo: Deburr · 5:\d\d left$/ }));
});

test('warns of a blocked part that left CAD, shows where CAD differs, and still lets its steps be marked', async () => {
  await openPart(part('A', ['Cut'], { blocked: true, removedFromCad: true, quantity: 6, cadQuantity: 4 }));
  expect(screen.getByText(/^This part is blocked/)).toBeOnTheScreen();
  expect(screen.getByText('Removed from CAD')).toBeOnTheScreen();
  expect(screen.getByText('CAD says 4')).toBeOnTheScreen();
  await settled(step(1).getByRole('button', { name: 'Mark done: Cut' }));
});

test('a drawing fetched ahead goes to the share sheet, and a missing file is disabled', async () => {
  await mediaFiles.save(`${TEAM_PREFIX}drawing`, new TextEncoder().encode('%PDF-1.4').buffer);
  await openPart(part('A/1', ['Cut'], { drawingKey: 'drawing' }));
  expect(screen.getByRole('button', { name: 'Download CAD file' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Download Drawing' }));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/A-1\.pdf$/), {
      mimeType: 'application/pdf',
    }),
  );
});

test('a file that can’t be had says so', async () => {
  await openPart(part('A', ['Cut'], { cadFileKey: 'step' }));
  fireEvent.press(screen.getByRole('button', { name: 'Download CAD file' }));
  expect(await screen.findByText(/^Could not save file\./)).toBeOnTheScreen();
});

test('a note that can’t be saved keeps its text, and a double tap on the second try adds it once', async () => {
  await openPart(part('A', ['Cut']));
  fireEvent.press(screen.getByRole('button', { name: 'Add a note' }));
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Top rack');
  const add = () => fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  add();
  await screen.findByText(/^That wasn’t saved/);

  add();
  add();
  await screen.findByTestId('note');
  expect(await queuedWrites()).toMatchObject([{ type: 'addNote', text: 'Top rack', problem: false }]);
});
