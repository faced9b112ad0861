import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createLink } from '@/routes/paths';
import { createTestServices } from '@dev/testing/createTestServices';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const BEFORE_ONBOARDING = { hasCompletedOnboarding: false };

async function receiveLink(path) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: createLink(path) }));
  await advanceTime(0);
}

test('Home is under a link that starts the app before onboarding', async () => {
  const { user } = await renderApp({ path: 'surname/陈', settings: BEFORE_ONBOARDING });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('Home is under a link that arrives during onboarding', async () => {
  const { user } = await renderApp({ settings: BEFORE_ONBOARDING });
  await receiveLink('surname/10');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('the empty link starts a new user at onboarding', async () => {
  await renderApp({ path: '', settings: BEFORE_ONBOARDING });

  expect(screen.getByRole('button', { name: 'Skip' })).toBeVisible();
});

test('a link changes the surname of an open Detail screen', async () => {
  await renderApp({ path: 'surname/10' });

  await receiveLink('surname/李');

  expect(screen.getByRole('heading', { name: '李 Lǐ' })).toBeVisible();
});

test('a link to a tab closes the screens above the tabs', async () => {
  await renderApp({ path: 'search' });

  await receiveLink('browse');

  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});

test('a link with other parameters keeps the open screen under the new one', async () => {
  const { user } = await renderApp({ path: 'browse/strokes/63' });
  await receiveLink('browse/strokes/64');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading', { name: '63 strokes' })).toBeVisible();
});

test('a link closes the open sheet of the screen that it covers', async () => {
  const { user } = await renderApp({ path: 'settings' });
  await user.press(screen.getByRole('button', { name: /^Theme/ }));

  await receiveLink('search');

  expect(screen.queryByLabelText('Dark', { includeHiddenElements: true })).toBeNull();
});

test('a system link that was buffered during start-up opens its screen', async () => {
  const services = createTestServices();
  services.systemLinks.subscribeToLinks.mockImplementationOnce((listener) => {
    listener(createLink('surname/10'));
    return () => {};
  });

  await renderApp({ services });

  expect(screen.getByRole('heading', { name: '陈 Chén' })).toBeVisible();
});
