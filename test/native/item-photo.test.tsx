import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync, PermissionStatus, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { createShop } from '../support/factories';
import { renderApp, server } from './support/render-app';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

async function pressCameraButton(status: PermissionStatus) {
  const granted = status === PermissionStatus.GRANTED;
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValue({ status, granted, canAskAgain: granted, expires: 'never' });
  jest.mocked(launchCameraAsync).mockReset().mockResolvedValue({ canceled: true, assets: null });
  await renderApp((await createShop(server)).owner, '/merchant/item/new');
  fireEvent.press(await screen.findByLabelText('Photo: use the camera'));
}

test('the camera opens when its permission is granted', async () => {
  await pressCameraButton(PermissionStatus.GRANTED);
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalledTimes(1));
});

test('a permanently refused camera permission leads to the system settings', async () => {
  await pressCameraButton(PermissionStatus.DENIED);
  fireEvent.press(await screen.findByText('Open settings'));
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
