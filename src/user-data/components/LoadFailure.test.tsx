import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';

import { MANIFEST_KEY } from '../persistence/storageLayout';

test('data of a newer version offers no Retry', async () => {
  const { services, relaunchApp } = await renderApp();
  const manifest = { version: 99, revision: 1, rowKeys: [], unreadableKeys: [] };
  services.storage.rows.set(MANIFEST_KEY, JSON.stringify(manifest));

  await relaunchApp();

  expect(screen.getByRole('button')).toHaveAccessibleName('Continue without saving');
});
