import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { AndroidWidget } from './AndroidWidget';
import type { AndroidSystemModule } from './nativeModule';
import type { WidgetHost } from '../../SystemServices';
import {
  WIDGET_NAMES,
  type WidgetColors,
  type WidgetName,
  type WidgetSource,
} from '../../widgetTypes';

async function createRepresentation(
  source: WidgetSource,
  info: WidgetInfo,
): Promise<WidgetRepresentation> {
  const content = await source.loadContent(info.widgetName as WidgetName);

  async function renderScheme(colors: WidgetColors): Promise<ReactElement> {
    const glyphSvg = await source.loadGlyphSvg(content.characters, colors.glyph);
    return <AndroidWidget content={content} colors={colors} glyphSvg={glyphSvg} size={info} />;
  }

  return {
    light: await renderScheme(content.colors.light),
    dark: await renderScheme(content.colors.dark),
  };
}

export function createAndroidWidgetHost(systemModule: AndroidSystemModule): WidgetHost {
  function scheduleMidnightRefresh(): void {
    systemModule.scheduleWidgetRefresh(startOfTomorrow().getTime());
  }

  return {
    updateWidgets: async (source) => {
      scheduleMidnightRefresh();
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (info) => createRepresentation(source, info),
        });
      }
    },
    registerBackgroundSource: (loadSource) =>
      registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
        if (widgetAction === 'WIDGET_DELETED') return;
        scheduleMidnightRefresh();
        renderWidget(await createRepresentation(await loadSource(), widgetInfo));
      }),
    requestPin: (widgetName) => requestPinWidget({ widgetName }),
  };
}
