import { act, screen } from '@testing-library/react-native';

import { getSetting } from '@/user-data/userData';
import { getSurnameId } from '@dev/getSurnameId';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { isSwitchOn, setSwitch } from '@dev/testing/switches';

const TIP_URL = 'https://example.com/tip';

function openSettingsWithTipLink() {
  const services = {
    ...createTestServices(),
    appInfo: { version: '1.0.0', links: { tip: TIP_URL } },
  };
  return renderApp({ path: 'settings', services });
}

test.each([
  ['Characters, Simplified', 'Traditional', 'englishScript', 'traditional'],
  ['Reading mode, Bilingual', 'Chinese only', 'readingMode', 'zh'],
  ['Pronunciation, Pinyin', 'Zhuyin', 'phoneticSystem', 'zhuyin'],
  ['Theme, Automatic', 'Dark', 'theme', 'dark'],
  ['Phone grid, 4 columns', '2 columns', 'phoneColumnCount', 2],
  ['Tablet grid, 6 columns', '8 columns', 'tabletColumnCount', 8],
])('the row "%s" stores the option "%s"', async (rowName, optionName, key, expectedValue) => {
  const { user, readStoredData } = await renderApp({ path: 'settings' });

  await user.press(screen.getByRole('button', { name: rowName }));
  await user.press(screen.getByRole('radio', { name: optionName }));

  expect(getSetting(await readStoredData(), key)).toBe(expectedValue);
});

test('the accent is still selected after a relaunch', async () => {
  const { user, relaunchApp } = await renderApp({ path: 'settings' });

  await user.press(screen.getByRole('radio', { name: 'Indigo' }));
  await relaunchApp({ path: 'settings' });

  expect(screen.getByRole('radio', { name: 'Indigo' })).toBeChecked();
});

test('the preview follows the text size', async () => {
  const { user } = await renderApp({ path: 'settings', settings: { fontScale: 1.5 } });

  await user.press(screen.getByRole('button', { name: 'Larger text' }));

  expect(screen.getByText(/^Zhao, Qian/)).toHaveStyle({ fontSize: 24 });
});

test('turning Show English off removes English from the preview', async () => {
  await renderApp({ path: 'settings' });

  await setSwitch('Show English', false);

  expect(screen.queryByText(/^Zhao, Qian/)).toBeNull();
});

test('Show English is on and disabled in English-only mode', async () => {
  await renderApp({ path: 'settings', settings: { readingMode: 'en', showEnglish: false } });

  expect(isSwitchOn('Show English')).toBe(true);
  expect(screen.getByLabelText('Show English')).toBeDisabled();
});

test('turning Show pinyin off hides the reading of My surname', async () => {
  await renderApp({ path: 'settings', settings: { mySurnameId: getSurnameId('陈') } });

  await setSwitch('Show pinyin', false);

  expect(await screen.findByRole('button', { name: 'My surname, 陈' })).toBeVisible();
});

test('onboarding can be replayed', async () => {
  const { user } = await renderApp({ path: 'settings' });

  await user.press(screen.getByRole('button', { name: 'Replay the welcome' }));

  expect(screen.getByText('Step 1 of 3')).toBeVisible();
});

test('the privacy statement is bundled', async () => {
  const { user } = await renderApp({ path: 'settings' });

  await user.press(screen.getByRole('button', { name: 'Privacy' }));

  expect(screen.getByText(/no account, no ads and no tracking/)).toBeVisible();
});

test('a link without a configured URL has no row', async () => {
  await openSettingsWithTipLink();

  expect(screen.queryByRole('button', { name: 'Rate Xingyuan' })).toBeNull();
});

test('a link opens its configured URL', async () => {
  const { user, services } = await openSettingsWithTipLink();

  await user.press(screen.getByRole('button', { name: 'Leave a tip' }));

  expect(services.openUrl).toHaveBeenCalledWith(TIP_URL);
});

test('a link is unavailable offline', async () => {
  const { user, services } = await openSettingsWithTipLink();
  act(() => services.connectivity.setOnline(false));

  await user.press(screen.getByRole('button', { name: 'Leave a tip' }));

  expect(screen.getByText('Unavailable offline')).toBeVisible();
  expect(services.openUrl).not.toHaveBeenCalled();
});

test('a link that fails to open shows an error', async () => {
  const { user, services } = await openSettingsWithTipLink();
  services.openUrl.mockRejectedValue(new Error('Simulated missing URL handler'));

  await user.press(screen.getByRole('button', { name: 'Leave a tip' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
});
