import { DEFAULT_APP_ICON } from '@/platform/SystemServices';

function createAppIconSwitcher() {
  let currentIcon = DEFAULT_APP_ICON;
  return {
    getIcon: () => currentIcon,
    setIcon: jest.fn(async (name) => {
      currentIcon = name;
    }),
  };
}

export function createSystemServices() {
  return {
    appIcon: createAppIconSwitcher(),
    liveActivity: {
      startActivity: jest.fn(async () => {}),
      updateActivity: jest.fn(async () => {}),
      endActivity: jest.fn(async () => {}),
    },
    searchIndex: {
      replaceItems: jest.fn(async () => {}),
      removeAllItems: jest.fn(async () => {}),
    },
    shortcutSupport: { hasLauncherMenu: true, hasControls: true, hasVoiceAssistant: true },
    systemLinks: { subscribeToLinks: jest.fn(() => () => {}) },
    widgets: {
      updateWidgets: jest.fn(async () => {}),
      registerBackgroundSource: jest.fn(),
      requestPin: jest.fn(async () => true),
    },
  };
}
