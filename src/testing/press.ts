import { fireEvent, waitFor } from '@testing-library/react-native';

/** A guarded button takes presses once it has stood still for a moment. */
export const settled = (button) => waitFor(() => expect(button).toBeEnabled());

export async function press(button) {
  await settled(button);
  fireEvent.press(button);
}
