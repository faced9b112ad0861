import { createLiveActivity, type LiveActivityFactory } from 'expo-widgets';

import { createLayoutProps, type LayoutProps } from './iosLayoutProps';
import { ReciteActivity } from './ReciteActivity';
import type { LiveActivityPresenter } from '../../SystemServices';
import type { LiveActivityContent } from '../../widgetTypes';

type Factory = LiveActivityFactory<LayoutProps<LiveActivityContent>>;

/** iOS can drop the updates of an app that runs in the background only to play audio. */
const STALE_TIMEOUT_MS = 120_000;

function getStaleDate(): Date {
  return new Date(Date.now() + STALE_TIMEOUT_MS);
}

export function createLiveActivityPresenter(): LiveActivityPresenter {
  let factory: Factory | undefined;

  // Creating the factory writes the layout to disk, so it is deferred until the first use.
  function getFactory(): Factory {
    factory ??= createLiveActivity('ReciteActivity', ReciteActivity);
    return factory;
  }

  return {
    startActivity: async (content) => {
      getFactory().start(createLayoutProps(content), content.url, getStaleDate());
    },
    updateActivity: async (content) => {
      for (const activity of getFactory().getInstances()) {
        await activity.update(createLayoutProps(content), getStaleDate());
      }
    },
    endActivity: async () => {
      for (const activity of getFactory().getInstances()) await activity.end('immediate');
    },
  };
}
