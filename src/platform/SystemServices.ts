import type { LiveActivityContent, WidgetName, WidgetSource } from './widgetTypes';

export const DEFAULT_APP_ICON = 'Seal';
export const ALTERNATE_APP_ICONS = ['Paper', 'Ink', 'Garden', 'Porcelain'] as const;
export const APP_ICONS = [DEFAULT_APP_ICON, ...ALTERNATE_APP_ICONS] as const;
export type AppIconName = (typeof APP_ICONS)[number];

/** The operating system stores the current icon. */
export interface AppIconSwitcher {
  getIcon: () => AppIconName;
  setIcon: (name: AppIconName) => Promise<unknown>;
}

export interface SearchItem {
  /** The deep link that the item opens, which is also its identifier. */
  url: string;
  title: string;
  description: string;
  keywords: string[];
}

export interface SearchIndexer {
  /** `items` must have one item for each surname, in order of importance. */
  replaceItems: (items: SearchItem[]) => Promise<void>;
  removeAllItems: () => Promise<void>;
}

export interface LiveActivityPresenter {
  /** Rejects when Live Activities are turned off in the system settings. */
  startActivity: (content: LiveActivityContent) => Promise<void>;
  /** Has no effect after the user has dismissed the activity. */
  updateActivity: (content: LiveActivityContent) => Promise<void>;
  /** Also ends an activity that an earlier process started. */
  endActivity: () => Promise<void>;
}

export interface WidgetHost {
  updateWidgets: (source: WidgetSource) => Promise<void>;
  /** Present where the system runs the app's JavaScript in the background to redraw a widget. */
  registerBackgroundSource?: (loadSource: () => Promise<WidgetSource>) => void;
  /** Present where an app can offer to add a widget. Resolves to false if the launcher cannot. */
  requestPin?: (name: WidgetName) => Promise<boolean>;
}

/** The links of Spotlight, Siri, controls and launcher shortcuts, which iOS does not open as URLs. */
export interface SystemLinks {
  /** Calls `listener` with the buffered link and each later one. Returns the unsubscribe function. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
}

/** Each service is `null` where the device does not have the capability. */
export interface SystemServices {
  appIcon: AppIconSwitcher | null;
  liveActivity: LiveActivityPresenter | null;
  searchIndex: SearchIndexer | null;
  shortcutSupport: { hasLauncherMenu: boolean; hasControls: boolean; hasVoiceAssistant: boolean };
  systemLinks: SystemLinks | null;
  widgets: WidgetHost | null;
}

/** The services of a host without the app's native code. */
export const UNAVAILABLE_SYSTEM_SERVICES: SystemServices = {
  appIcon: null,
  liveActivity: null,
  searchIndex: null,
  shortcutSupport: { hasLauncherMenu: false, hasControls: false, hasVoiceAssistant: false },
  systemLinks: null,
  widgets: null,
};
