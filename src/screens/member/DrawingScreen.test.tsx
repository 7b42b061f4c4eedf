import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { mediaFiles } from '@/src/lib/mediaFiles';
import { launchOffline, part, resetDevice, TEAM_PREFIX } from '@/src/testing/offlineApp';

afterEach(resetDevice);

test('with no signal, a kept page opens full screen, and one that never came says so', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(2640, 2040));
  await mediaFiles.save(`${TEAM_PREFIX}first`, new ArrayBuffer(8));
  const drawing = { drawingKey: 'pdf', drawingPageKeys: ['first', 'second'], outdatedFiles: ['drawing'] };
  await launchOffline([part('A-1', ['Cut'], drawing)]);
  fireEvent.press(await screen.findByText('Plate A-1'));
  expect(await screen.findByText('PDF · Not on this device May be out of date')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Open the drawing' }));
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId('drawing-frame'), 'layout', { nativeEvent: { layout } });
  expect((await screen.findByLabelText('Drawing, page 1')).props.source.uri).toMatch(/^file:.*first/);
  expect(screen.getByText(/^This drawing may be out of date/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Next page' }));
  expect(await screen.findByText(/isn’t on this device yet/)).toBeOnTheScreen();
});
