import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createUser, CURITIBA } from '../support/factories';
import { renderApp, server } from './support/render-app';

test('a typed address is located on the map, or without one on Android with no maps key', async () => {
  const customer = await createUser(server);
  await renderApp(customer, '/addresses/new');
  const fields = { Street: 'Beco Escondido', Number: '12', District: 'Centro', 'Postal code': '80010000' };
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByLabelText('Save address'));
  await screen.findByText(/^Mark the location/);

  if (Platform.OS === 'android') {
    fireEvent.press(screen.getByLabelText('Use the city centre as an estimate'));
  } else {
    const coordinate = { latitude: CURITIBA.lat, longitude: CURITIBA.lng };
    fireEvent.press(screen.getByLabelText('Map of the address'), { nativeEvent: { coordinate } });
  }
  fireEvent.press(await screen.findByRole('button', { name: 'Save address', disabled: false }));

  await screen.findByText('Beco Escondido, 12');
  const [address] = (await customer.api.get('/me/addresses')).items;
  expect(address.lat).toBeCloseTo(CURITIBA.lat, 1);
});
