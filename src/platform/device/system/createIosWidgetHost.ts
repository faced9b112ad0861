import { createWidget } from 'expo-widgets';

import { createLayoutProps } from './iosLayoutProps';
import { IosWidget } from './IosWidget';
import type { WidgetHost } from '../../SystemServices';
import { WIDGET_NAMES, type WidgetName } from '../../widgetTypes';

export function createIosWidgetHost(): WidgetHost {
  // WidgetKit renders each entry again after an update, so an unchanged timeline is skipped.
  const publishedTimelines = new Map<WidgetName, string>();

  return {
    updateWidgets: async (source) => {
      for (const name of WIDGET_NAMES) {
        const timeline = await source.loadTimeline(name);
        const timelineJson = JSON.stringify(timeline);
        if (publishedTimelines.get(name) === timelineJson) continue;
        createWidget(name, IosWidget).updateTimeline(
          timeline.map(({ date, content }) => ({ date, props: createLayoutProps(content) })),
        );
        publishedTimelines.set(name, timelineJson);
      }
    },
  };
}
