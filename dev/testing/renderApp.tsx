import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import { LINK_PREFIX } from '@/routes/paths';
import { loadUserData } from '@/user-data/persistence/loadUserData';

import { seedStorage, type Seed } from '../seedStorage';
import { createTestServices, type TestServices } from './createTestServices';

interface LaunchOptions {
  /** A deep link without the scheme, such as `surname/10`. */
  path?: string;
  /** A local time, such as `2027-01-08T09:00`. */
  now?: string;
}

interface RenderOptions extends Seed, LaunchOptions {
  services?: TestServices;
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Advances the fake clock and flushes the promises and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

async function launchApp(services: TestServices, { path, now }: LaunchOptions) {
  if (now) jest.setSystemTime(new Date(now));
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path === undefined ? null : LINK_PREFIX + path);
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove: jest.fn() });
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await screen.findAllByRole('button');
  await advanceTime(0);
}

/** Renders the whole app under fake timers, after onboarding unless `settings` overrides it. */
export async function renderApp({
  services = createTestServices(),
  now = '2027-01-08T09:00',
  path,
  ...seed
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  await seedStorage(services.storage, seed);
  await launchApp(services, { path });

  return {
    services,
    // By default timers advance outside act(), and their renders race with the test.
    user: userEvent.setup({ advanceTimers: advanceTime }),
    readStoredData: async () => (await loadUserData(services.storage)).data,
    /** Quits the app and starts it again on the same storage. */
    relaunchApp: async (options: LaunchOptions = {}) => {
      await advanceTime(0);
      screen.unmount();
      await launchApp(services, options);
    },
  };
}
