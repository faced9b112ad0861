import { screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

const path = 'settings/icon';

test('the icon that the system reports is selected', async () => {
  const services = createTestServices();
  await services.appIcon.setIcon('Garden');

  await renderApp({ services, path });

  expect(screen.getByRole('radio', { name: 'Moon gate' })).toBeChecked();
});

test('choosing an icon changes it in the system', async () => {
  const { user, services } = await renderApp({ path });

  await user.press(screen.getByRole('radio', { name: 'Gold ink' }));

  expect(await screen.findByRole('radio', { name: 'Gold ink', checked: true })).toBeVisible();
  expect(services.appIcon.getIcon()).toBe('Ink');
});

test('a rejected change is reported and keeps the selection', async () => {
  const { user, services } = await renderApp({ path });
  services.appIcon.setIcon.mockRejectedValue(new Error('Simulated setIcon failure'));

  await user.press(screen.getByRole('radio', { name: 'Gold ink' }));

  expect(
    await screen.findByRole('alert', { name: 'The icon could not be changed.' }),
  ).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Seal' })).toBeChecked();
});

test('a device without alternate icons shows a notice', async () => {
  await renderApp({ services: { ...createTestServices(), appIcon: null }, path });

  expect(screen.getByText(/cannot change its icon/)).toBeVisible();
});
