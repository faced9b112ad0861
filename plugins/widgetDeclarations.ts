import type { WidgetFamily } from 'expo-widgets';
import type { Widget as AndroidWidget } from 'react-native-android-widget';

import { getWidgetPreviewFile } from './iconAssets';
import { getWidgetStringKey } from './nativeStrings';
import { widgets as messages } from '../src/i18n/messages/widgets';
import { WIDGET_NAMES, type WidgetName } from '../src/platform/widgetTypes';

/** A fallback for a midnight alarm that the system has dropped. */
const ANDROID_UPDATE_PERIOD_MS = 6 * 60 * 60 * 1000;

const WIDE_FAMILIES: WidgetFamily[] = ['systemMedium', 'accessoryRectangular'];
const ALL_FAMILIES: WidgetFamily[] = [
  'systemSmall',
  ...WIDE_FAMILIES,
  'accessoryCircular',
  'accessoryInline',
];

/** A sentence of trivia does not fit in the small sizes. */
function requiresWideSize(name: WidgetName): boolean {
  return name === 'TriviaWidget';
}

/** SwiftUI uses the English texts as keys into Localizable.strings. */
export const IOS_WIDGETS = WIDGET_NAMES.map((name) => ({
  name,
  displayName: messages.en[name].title,
  description: messages.en[name].description,
  ios: { supportedFamilies: requiresWideSize(name) ? WIDE_FAMILIES : ALL_FAMILIES },
}));

export const ANDROID_WIDGETS = WIDGET_NAMES.map((name): AndroidWidget => ({
  name,
  label: `@string/${getWidgetStringKey(name, 'title')}`,
  description: `@string/${getWidgetStringKey(name, 'description')}`,
  previewImage: getWidgetPreviewFile(name),
  minWidth: requiresWideSize(name) ? '250dp' : '110dp',
  minHeight: '110dp',
  targetCellWidth: requiresWideSize(name) ? 4 : 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
}));
