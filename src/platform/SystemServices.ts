export interface SearchItem {
  /** The deep link that the item opens, which is also its identifier. */
  url: string;
  title: string;
  description: string;
  keywords: string[];
}

export interface SearchIndexer {
  /** Makes `items` the whole content of the index. They are in order of importance. */
  replaceItems: (items: SearchItem[]) => Promise<void>;
  removeAllItems: () => Promise<void>;
}

export interface LiveActivityPresenter {
  end: () => Promise<void>;
}

/** Each service is `null` where the device does not have the capability. */
export interface SystemServices {
  liveActivity: LiveActivityPresenter | null;
  searchIndex: SearchIndexer | null;
}
