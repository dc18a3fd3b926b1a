import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** Waits until the control is enabled, since a press on a disabled one is silently ignored. */
export async function pressControl(label: string | RegExp) {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  await fireEventAsync.press(screen.getByLabelText(label));
}
