import { fireEventAsync, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { getItemAsync } from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { savePreferences } from '@/lib/preferences';
import { longPollSource } from '@/lib/push/long-poll-source';
import { createPushGateway } from '@/lib/push/push-gateway';
import { ApiClient } from '../../dev/server/api-client';
import { createShop, createUser, PASSWORD } from '../support/factories';
import { pressControl } from './support/controls';
import { notifier, renderApp, server } from './support/render-app';

async function signIn(email: string) {
  await screen.findByText('Forgot your password?');
  await fireEventAsync.changeText(screen.getAllByLabelText('E-mail').at(-1), email);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), PASSWORD);
  await pressControl('Sign in');
}

test('signing in keeps the token in the secure store', async () => {
  const { user } = await createUser(server, { cityId: null });
  await renderApp(null);

  await signIn(user.email);

  await screen.findByText('Use my location');
  const api = new ApiClient(server.url, await getItemAsync('freguesia.token'));
  expect((await api.get('/me')).id).toBe(user.id);
});

test('a link opened while signed out resumes after sign-in', async () => {
  const { business, item } = await createShop(server);
  const { user } = await createUser(server);
  await renderApp(null, `/business/${business.id}`);

  await signIn(user.email);

  expect(await screen.findByText(item.name)).toBeOnTheScreen();
});

test("Contact opens the mail app with the operator's address", async () => {
  const { contact } = await server.api.get('/legal');
  await renderApp(null, '/legal/contact');

  await pressControl('Send an e-mail');

  expect(openURL).toHaveBeenCalledWith(`mailto:${contact}`);
});

test("a permanently refused location permission leads to the device's settings", async () => {
  await renderApp(await createUser(server, { cityId: null }));

  await pressControl('Use my location');
  await pressControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a blocked notification permission leads to the device's settings", async () => {
  jest.mocked(Linking.openSettings).mockClear();
  const push = createPushGateway(longPollSource, { ...notifier, readPermission: async () => 'blocked' });
  await renderApp(await createUser(server), '/profile', push);

  await pressControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("the system's back action declines a dialog", async () => {
  const customer = await createUser(server);
  await renderApp(customer, '/profile');
  await pressControl('Delete my data');
  const title = await screen.findByText('Delete your account and data?');

  await fireEventAsync(title, Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose');

  expect(screen.queryByText('Delete your account and data?')).toBeNull();
  expect((await customer.api.get('/me')).deletionRequestedAt).toBeNull();
});

test('the app launches in the role that was last used', async () => {
  const { owner } = await createShop(server);
  await savePreferences(owner.user.id, { role: 'merchant' });

  await renderApp(owner);

  expect(await screen.findByRole('heading', { name: 'Incoming orders' })).toBeOnTheScreen();
});
