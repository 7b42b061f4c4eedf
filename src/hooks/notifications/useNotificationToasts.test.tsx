import { act, screen } from '@testing-library/react-native';
import { StandInChannel } from '@/src/lib/push/testing/standIn';
import { signOut } from '@/src/stores/account';
import { launchOffline, part, resetDevice } from '@/src/testing/offlineApp';
import { press } from '@/src/testing/press';

const mockChannel = new StandInChannel();
jest.mock('@/src/lib/push', () => ({ createPushChannel: () => mockChannel }));

afterEach(resetDevice);

test('a notification raises a toast that opens its part, and signing out unregisters', async () => {
  const plate = part('A', ['Cut'], { material: '6061 aluminium' });
  await launchOffline([plate]);
  await screen.findByText('Plate A');
  const team = { id: 'team', name: 'Test Team', number: 9999 };
  const assigned = {
    id: 1,
    kind: 'assigned',
    team,
    partId: plate.id,
    read: false,
    createdAt: plate.updatedAt,
  } as const;

  act(() => mockChannel.emit({ ...assigned, message: 'From last week.', missed: true }));
  expect(screen.queryByText('From last week.')).toBeNull();

  act(() => mockChannel.emit({ ...assigned, message: 'You were assigned Plate A.', missed: false }));
  expect(screen.getByText('You were assigned Plate A.')).toBeOnTheScreen();
  await press(screen.getByRole('button', { name: 'Open' }));
  expect(await screen.findByText('6061 aluminium')).toBeOnTheScreen();

  await act(() => signOut());
  expect(mockChannel.registered).toBe(false);
});
