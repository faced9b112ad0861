import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import { UNAVAILABLE_SYSTEM_SERVICES } from '../SystemServices';

let mockSystemModule;
jest.mock('./system/nativeModule', () => ({
  ...jest.requireActual('./system/nativeModule'),
  findSystemModule: () => mockSystemModule,
}));
jest.mock('./system/createAndroidWidgetHost', () => ({ createAndroidWidgetHost: jest.fn() }));
jest.mock('./system/createIosWidgetHost', () => ({ createIosWidgetHost: jest.fn() }));
jest.mock('./system/createLiveActivityPresenter', () => ({
  createLiveActivityPresenter: jest.fn(),
}));
jest.mock('expo-alternate-app-icons', () => ({
  supportsAlternateIcons: true,
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

function loadSystemServices(systemModule, osVersion = '26') {
  mockSystemModule = systemModule;
  let services;
  jest.isolateModules(() => {
    jest
      .spyOn(jest.requireActual('react-native').Platform, 'Version', 'get')
      .mockReturnValue(osVersion);
    services = jest.requireActual('./systemServices').systemServices;
  });
  return services;
}

test('a host without the native module has no system service', () => {
  expect(loadSystemServices(null)).toEqual(UNAVAILABLE_SYSTEM_SERVICES);
});

test('search items are passed to the native module', async () => {
  const systemModule = { replaceSearchItems: jest.fn() };
  const items = [{ url: 'xingyuan://surname/10' }];

  await loadSystemServices(systemModule).searchIndex.replaceItems(items);

  expect(systemModule.replaceSearchItems).toHaveBeenCalledWith(items);
});

if (Platform.OS === 'ios') {
  test.each([
    ['17.7', false],
    ['18.0', true],
  ])('on iOS %s hasControls is %s', (version, hasControls) => {
    expect(loadSystemServices({}, version).shortcutSupport).toMatchObject({ hasControls });
  });

  test('no alternate icon means the default icon', () => {
    getAppIconName.mockReturnValue(null);

    expect(loadSystemServices({}).appIcon.getIcon()).toBe('Seal');
  });

  test('the default icon resets the alternate icon', async () => {
    await loadSystemServices({}).appIcon.setIcon('Seal');

    expect(setAlternateAppIcon).toHaveBeenCalledWith(null);
  });

  test('a subscriber receives the buffered link, then each later one', () => {
    const pendingUrls = ['xingyuan://daily', 'xingyuan://stats'];
    const systemModule = { addListener: jest.fn(), takePendingLink: () => pendingUrls.shift() };
    const listener = jest.fn();

    loadSystemServices(systemModule).systemLinks.subscribeToLinks(listener);
    const [, emitPendingLink] = systemModule.addListener.mock.lastCall;
    emitPendingLink();

    expect(listener.mock.calls).toEqual([['xingyuan://daily'], ['xingyuan://stats']]);
  });
} else {
  describe.each([
    ['Seal', 'MainActivity'],
    ['Ink', 'MainActivityInk'],
  ])('the icon %s', (icon, activityName) => {
    test(`is read from the launcher activity ${activityName}`, () => {
      const systemModule = { getLauncherActivity: () => `app.xingyuan.${activityName}` };

      expect(loadSystemServices(systemModule).appIcon.getIcon()).toBe(icon);
    });

    test(`enables the launcher activity ${activityName}`, async () => {
      const systemModule = { setLauncherActivity: jest.fn() };

      await loadSystemServices(systemModule).appIcon.setIcon(icon);

      expect(systemModule.setLauncherActivity).toHaveBeenCalledWith(activityName);
    });
  });
}
