import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';

import { createLiveActivityContent } from '@/features/system-integration/domain/liveActivityContent';
import type { WidgetContext } from '@/features/system-integration/domain/widgetContent';
import { loadWidgetTimeline } from '@/features/system-integration/domain/widgetTimeline';
import { UI_LANGUAGES } from '@/i18n/languages';
import { createLayoutProps } from '@/platform/device/system/iosLayoutProps';
import type { WidgetContent } from '@/platform/widgetTypes';
import { createWidgetContext } from '@dev/createWidgetContext';

import { buildWidgetRuntime, createLayoutRenderer } from './createLayoutRenderer';
import { listMatches } from './listMatches';
import { IOS_WIDGETS } from '../../plugins/widgetDeclarations';

/** The extension draws nothing for a view type that this switch statement lacks. */
const SUPPORTED_VIEW_TYPES = listMatches(
  fs.readFileSync('node_modules/expo-widgets/ios/Widgets/DynamicView.swift', 'utf8'),
  /case "(\w+)"/g,
);

/** The extension ignores a modifier that neither file registers. */
const SUPPORTED_MODIFIER_TYPES = [
  'node_modules/@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
  'node_modules/expo-widgets/ios/Widgets/WidgetModifiers.swift',
].flatMap((file) => listMatches(fs.readFileSync(file, 'utf8'), /register\("(\w+)"\)/g));

/** Returns the texts of `tree`, and asserts that the extension supports its views and modifiers. */
function listTexts(tree: unknown): string[] {
  const json = JSON.stringify(tree);
  const viewTypes = listMatches(json, /"type":"(\w+)","props"/g);
  assert.notEqual(viewTypes.length, 0);
  assert.deepEqual(
    viewTypes.filter((type) => !SUPPORTED_VIEW_TYPES.includes(type)),
    [],
  );
  assert.deepEqual(
    listMatches(json, /"\$type":"(\w+)"/g).filter(
      (type) => !SUPPORTED_MODIFIER_TYPES.includes(type),
    ),
    [],
  );
  return listMatches(json, /"text":("(?:[^"\\]|\\.)*")/g).map((text) => JSON.parse(text));
}

function getExpectedText(content: WidgetContent, family: string): string {
  if (family === 'systemSmall') return content.headline;
  if (family === 'systemMedium') return content.body;
  return family === 'accessoryCircular' ? content.badge : content.summary;
}

const runtimeScript = buildWidgetRuntime();
const contexts: WidgetContext[] = UI_LANGUAGES.flatMap((uiLanguage) => [
  createWidgetContext({ uiLanguage }),
  createWidgetContext({ uiLanguage, mySurnameId: 10 }),
]);
const { i18n, preferences } = createWidgetContext({ uiLanguage: 'zh-Hant' });
const activityProps = createLayoutProps(
  createLiveActivityContent(i18n, preferences, { lineNumber: 1, isPlaying: true }),
);

for (const isDev of [false, true]) {
  const buildName = isDev ? 'debug' : 'release';
  const renderWidget = createLayoutRenderer(runtimeScript, 'IosWidget', isDev);
  const renderActivity = createLayoutRenderer(runtimeScript, 'ReciteActivity', isDev);

  for (const { name, ios } of IOS_WIDGETS) {
    for (const widgetFamily of ios.supportedFamilies) {
      test(`${name} renders each timeline entry as ${widgetFamily} in a ${buildName} build`, async () => {
        const timelines = await Promise.all(
          contexts.map((context) => loadWidgetTimeline(context, name, '2027-01-08')),
        );
        for (const { content } of timelines.flat()) {
          const tree = renderWidget(createLayoutProps(content), {
            widgetFamily,
            colorScheme: 'dark',
          });
          assert(listTexts(tree).includes(getExpectedText(content, widgetFamily)));
          assert.deepEqual(listMatches(JSON.stringify(tree), /"url":"(.*?)"/g), [content.url]);
        }
      });
    }
  }

  test(`the placeholder renders without props in a ${buildName} build`, () => {
    assert.deepEqual(listTexts(renderWidget({}, { widgetFamily: 'systemSmall' })), []);
  });

  test(`the Live Activity renders the current line in a ${buildName} build`, () => {
    assert(listTexts(renderActivity(activityProps, { isStale: false })).includes('趙錢孫李'));
  });

  test(`a stale Live Activity hides its line in a ${buildName} build`, () => {
    assert(!listTexts(renderActivity(activityProps, { isStale: true })).includes('趙錢孫李'));
  });
}
