import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

const path = 'guide/shortcuts';

test('the guide names the controls of the platform', async () => {
  await renderApp({ path });

  const name = Platform.select({ ios: 'Control Centre', android: 'Quick Settings' });
  expect(screen.getByRole('heading', { name })).toBeVisible();
});

test('a control in the illustration opens its link', async () => {
  const { user, readStoredData } = await renderApp({ path });

  await user.press(screen.getByRole('button', { name: 'Random surname' }));

  expect((await readStoredData()).reads.size).toBe(1);
});

test('a voice phrase opens its link', async () => {
  const { user } = await renderApp({ path });

  await user.press(screen.getByRole('button', { name: /favourites in Xingyuan$/i }));

  expect(screen.getByRole('tab', { name: 'Favourites' })).toBeSelected();
});

test('a link is copied in its encoded form', async () => {
  const { user, services } = await renderApp({ path });

  await user.press(screen.getByRole('button', { name: 'One surname' }));

  expect(services.copyText).toHaveBeenCalledWith('xingyuan://surname/%E6%9D%8E');
});

test('only the capability that the device lacks is marked', async () => {
  const services = createTestServices();
  services.shortcutSupport.hasControls = false;

  await renderApp({ services, path });

  expect(screen.getAllByText('Not available on this device')).toHaveLength(1);
});
