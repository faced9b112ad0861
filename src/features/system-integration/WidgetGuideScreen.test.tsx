import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

const path = 'guide/widgets';

test('the previews show the data of the user', async () => {
  await renderApp({ path, settings: { mySurnameId: 10 } });

  expect(await screen.findByRole('img', { name: /^My surname, 陈, Chén/ })).toBeVisible();
});

test('the steps are those of the platform', async () => {
  await renderApp({ path });

  const expectedStep = Platform.select({
    ios: /Tap Edit, then Add Widget/,
    android: /Tap Widgets/,
  });
  expect(screen.getByText(expectedStep)).toBeVisible();
});

test('Add asks the launcher to add the widget', async () => {
  const { user, services } = await renderApp({ path });

  await user.press(screen.getByRole('button', { name: 'Add Progress' }));

  expect(services.widgets.requestPin).toHaveBeenCalledWith('ProgressWidget');
});

test('a launcher that cannot add a widget leads to the steps', async () => {
  const { user, services } = await renderApp({ path });
  services.widgets.requestPin.mockResolvedValue(false);

  await user.press(screen.getByRole('button', { name: 'Add Progress' }));

  expect(await screen.findByRole('alert', { name: /Follow the steps/ })).toBeVisible();
});

test('a device without widgets offers no Add button', async () => {
  await renderApp({ services: { ...createTestServices(), widgets: null }, path });

  expect(screen.getAllByText('Not available on this device')[0]).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});
