import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

const settings = { hasCompletedOnboarding: false };

test('the first launch uses the language of the device', async () => {
  const services = createTestServices();
  services.getLanguageTags.mockReturnValue(['zh-HK']);

  await renderApp({ services, settings });

  expect(screen.getByRole('radio', { name: '繁體中文' })).toBeChecked();
});

test('selecting a language translates the page at once', async () => {
  const { user } = await renderApp({ settings });

  await user.press(screen.getByRole('radio', { name: '简体中文' }));

  expect(screen.getByRole('button', { name: '下一步' })).toBeVisible();
});

test('screen readers announce the next page', async () => {
  const { user } = await renderApp({ settings });

  await user.press(screen.getByRole('button', { name: 'Next' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Step 2 of 3');
});

describe('the Android back button', () => {
  const listeners = new Set();
  let platformProperty;

  async function openSecondPage() {
    const { user } = await renderApp({ settings });
    platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    await user.press(screen.getByRole('button', { name: 'Next' }));
  }

  function pressHardwareBack() {
    act(() => [...listeners].forEach((listener) => listener()));
  }

  afterEach(() => {
    platformProperty.restore();
    jest.mocked(BackHandler.addEventListener).mockRestore();
  });

  test('shows the previous page', async () => {
    await openSecondPage();

    pressHardwareBack();

    expect(screen.getByText('Step 1 of 3')).toBeVisible();
  });

  test('is not intercepted on the first page', async () => {
    await openSecondPage();

    pressHardwareBack();

    expect(listeners.size).toBe(0);
  });
});

test('the surname found on the last page becomes My surname', async () => {
  const { user } = await renderApp({ settings });
  await user.press(screen.getByRole('button', { name: 'Next' }));
  await user.press(screen.getByRole('button', { name: 'Next' }));

  await user.type(screen.getByRole('searchbox'), 'Teoh');
  await user.press(await screen.findByRole('button', { name: '张 Zhāng' }));

  expect(await screen.findByRole('button', { name: 'My surname, Teoh, 张 Zhāng' })).toBeVisible();
});

test('a spelling of several surnames gets help with the choice', async () => {
  const { user } = await renderApp({ settings });
  await user.press(screen.getByRole('button', { name: 'Next' }));
  await user.press(screen.getByRole('button', { name: 'Next' }));

  await user.type(screen.getByRole('searchbox'), 'Ng');

  expect(await screen.findByText('Which one is my family’s?')).toBeVisible();
});

test('skipped onboarding does not return after a relaunch', async () => {
  const { user, relaunchApp } = await renderApp({ settings });
  await user.press(screen.getByRole('button', { name: 'Skip' }));

  await relaunchApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
