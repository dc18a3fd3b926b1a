import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { printAsync } from 'expo-print';
import { OrderLines } from '@/components/orders/OrderLines';
import { savePreferences } from '@/lib/preferences';
import { longPollSource } from '@/lib/push/long-poll-source';
import { createPushGateway } from '@/lib/push/push-gateway';
import { systemNotifier } from '@/lib/push/system-notifier';
import { sessionStore } from '@/lib/session';
import { createPollingPushGateway } from '../../dev/mobile/polling-push-gateway';
import { createCounter } from '../support/counter-factories';
import { notifier, renderApp, server } from './support/render-app';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  PermissionStatus: { DENIED: 'denied' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  dismissAllNotificationsAsync: jest.fn(),
}));
// Each render of an order's card renders its lines, so this counts the renders.
jest.mock('@/components/orders/OrderLines', () => ({ OrderLines: jest.fn(() => null) }));

beforeEach(() => jest.clearAllMocks());

function getAlarmPlayer() {
  return jest.mocked(createAudioPlayer).mock.results.find(({ value }) => value.loop)?.value;
}

test('Silent shop: the alarm rings on return to the app, until the order is accepted', async () => {
  const { owner, payOrder } = await createCounter(server);
  await renderApp(owner, '/merchant/orders', createPollingPushGateway(notifier));
  await screen.findByText('No new orders');
  act(() => focusManager.setFocused(false));
  await payOrder();

  act(() => focusManager.setFocused(true));
  await waitFor(() => expect(getAlarmPlayer().play).toHaveBeenCalled());
  fireEvent.press(await screen.findByText('Accept'));

  // expo-audio could resume a player that was only paused.
  await waitFor(() => expect(getAlarmPlayer().release).toHaveBeenCalled());
});

test('the arrival of an order redraws no other card', async () => {
  const { owner, payOrder } = await createCounter(server);
  await payOrder();
  await renderApp(owner, '/merchant/orders');
  await screen.findByText('30 min');
  jest.mocked(OrderLines).mockClear();

  await screen.findByText((await payOrder()).code);

  expect(OrderLines).toHaveBeenCalledTimes(1);
});

test('the ticket goes to the system print dialog', async () => {
  const { owner, payOrder } = await createCounter(server);
  const order = await payOrder();
  await renderApp(owner, `/merchant/order/${order.id}`);

  fireEvent.press(await screen.findByLabelText('Print ticket'));

  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining(order.code), width: 227 });
});

test('a message raises a local notification, and tapping it opens the order', async () => {
  const { customer, payOrder } = await createCounter(server);
  await customer.api.post('/devices');
  await renderApp(customer, '/profile', createPushGateway(longPollSource, systemNotifier));
  const order = await payOrder();
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall ?? [];
  const [handleTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall ?? [];

  act(() => handleTap?.({ notification: { request } } as Notifications.NotificationResponse));

  expect(await screen.findByText(`Order ${order.code}`)).toBeOnTheScreen();
});

test('a notification that launches the app in the merchant role opens its order', async () => {
  const { owner, payOrder } = await createCounter(server);
  const order = await payOrder();
  await savePreferences(owner.user.id, { role: 'merchant' });
  const data = { kind: 'new_order', orderId: order.id, businessId: order.businessId };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({
    notification: { request: { content: { data } } },
  } as unknown as Notifications.NotificationResponse);

  await renderApp(owner, '/', createPushGateway(longPollSource, systemNotifier));

  expect(await screen.findByRole('heading', { name: `Order ${order.code}` })).toBeOnTheScreen();
});

test('the polling gateway has no token and notifies of a status change that it sees', async () => {
  const { customer, payOrder, setStatus } = await createCounter(server);
  const order = await payOrder();
  const push = createPollingPushGateway(notifier, 100);
  await renderApp(customer, '/notifications', push);
  await waitFor(() => expect(sessionStore.get().queryClient.getQueryData(['polled-orders'])).toBeDefined());

  await setStatus(order, 'accepted');

  await waitFor(() =>
    expect(notifier.show.mock.calls).toMatchObject([[{ orderId: order.id, title: 'Accepted' }]]),
  );
  expect(await push.register()).toBeNull();
});
