import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { createShop, createUser } from '../support/factories';
import { createPaidOrder, placeOrder } from '../support/order-factories';
import { PIZZA_WITH_EXTRAS } from '../support/pizza-options';
import { pressControl } from './support/controls';
import { renderApp, server } from './support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

test('a customer goes from Home to a paid order by PIX', async () => {
  await createShop(server, { name: 'Cantina Nativa' }, PIZZA_WITH_EXTRAS);
  const customer = await createUser(server);
  jest.mocked(setStringAsync).mockImplementation(async (code) => {
    await server.standIns.bank.pay(code);
    return true;
  });
  await renderApp(customer);

  await pressControl(/^Cantina Nativa/);
  await pressControl(/^Pizza Margherita/);
  await pressControl(/^Bacon/);
  await pressControl('Add, R$ 48,00');
  await pressControl(/^View cart/);
  await pressControl('Checkout, R$ 48,00');
  await pressControl('Pay with PIX, R$ 48,00');
  await pressControl('Copy PIX code');

  expect(await screen.findByLabelText(/^Paid, .*\d\d:\d\d/)).toBeOnTheScreen();
  expect((await customer.api.get('/orders')).items).toMatchObject([{ status: 'paid', totalCents: 4800 }]);
});

test('a closed card sheet can be reopened, and paying in it leads to tracking', async () => {
  const customer = await createUser(server);
  const order = await placeOrder(customer, await createShop(server), { paymentMethod: 'card' });
  const returnUrl = `freguesia://order/${order.id}`;
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValueOnce({ type: WebBrowserResultType.CANCEL })
    .mockImplementationOnce(async (url) => {
      await server.standIns.cardGateway.pay(url);
      return { type: 'success', url: returnUrl };
    });
  await renderApp(customer, `/order/${order.id}`);

  await pressControl('Enter card details');
  await waitFor(() =>
    expect(openAuthSessionAsync).toHaveBeenCalledWith(expect.any(String), returnUrl, expect.anything()),
  );
  await pressControl('Enter card details');

  expect(await screen.findByLabelText(/^Paid, .*\d\d:\d\d/)).toBeOnTheScreen();
});

test("tracking's call action opens the dialer", async () => {
  const customer = await createUser(server);
  const order = await createPaidOrder(server, customer, await createShop(server));
  await renderApp(customer, `/order/${order.id}`);

  await pressControl(/^Call the business/);

  expect(openURL).toHaveBeenCalledWith('tel:+554133334444');
});
