import { requireOptionalNativeModule } from 'expo';

import type { SearchIndexer, SearchItem } from '../../SystemServices';

interface SearchFunctions {
  replaceSearchItems: (items: SearchItem[]) => Promise<void>;
  removeSearchItems: () => Promise<void>;
}

export interface IosSystemModule extends SearchFunctions {
  takePendingLink: () => string | null;
  addListener: (eventName: 'onPendingLink', listener: () => void) => { remove: () => void };
}

export interface AndroidSystemModule extends SearchFunctions {
  getLauncherActivity: () => string | null;
  setLauncherActivity: (simpleName: string) => Promise<void>;
  scheduleWidgetRefresh: (timestampMs: number) => void;
}

/** Returns `modules/xingyuan-system`, or `null` in a host without it, such as Expo Go. */
export function findSystemModule<Module extends SearchFunctions>(): Module | null {
  return requireOptionalNativeModule<Module>('XingyuanSystem');
}

export function createSearchIndexer(systemModule: SearchFunctions): SearchIndexer {
  return {
    replaceItems: (items) => systemModule.replaceSearchItems(items),
    removeAllItems: () => systemModule.removeSearchItems(),
  };
}
