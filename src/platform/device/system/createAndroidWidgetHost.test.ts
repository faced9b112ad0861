import { AppRegistry, NativeModules } from 'react-native';

import { loadWidgetContent } from '@/features/system-integration/domain/widgetContent';
import { UI_LANGUAGES } from '@/i18n/languages';
import { createWidgetContext } from '@dev/createWidgetContext';

import { createAndroidWidgetHost } from './createAndroidWidgetHost';
import { WIDGET_NAMES } from '../../widgetTypes';

// Only the native module is mocked, so the library builds and validates each widget tree.
jest.mock('react-native-android-widget', () => {
  const { NativeModules: nativeModules, Platform } = jest.requireActual('react-native');
  nativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const library = jest.requireActual('react-native-android-widget');
  platform.restore();
  return library;
});

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;
const systemModule = { scheduleWidgetRefresh: jest.fn() };
const SMALL_SIZE = { width: 150, height: 170 };

function createSource(settings, glyphSvg = '<svg/>') {
  const context = createWidgetContext({ mySurnameId: 10, ...settings });
  return {
    loadContent: (name) => loadWidgetContent(context, name, '2027-01-08'),
    loadGlyphSvg: async () => glyphSvg,
  };
}

async function runWidgetTask(source, taskData) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  createAndroidWidgetHost(systemModule).registerBackgroundSource(async () => source);
  const [, getTask] = registerTask.mock.lastCall;
  await getTask()({
    widgetAction: 'WIDGET_UPDATE',
    widgetName: 'MineWidget',
    ...SMALL_SIZE,
    ...taskData,
  });
  return drawWidgetById.mock.lastCall?.[0];
}

function listTexts({ props, children }) {
  return [props.text, ...children.flatMap(listTexts)].filter(Boolean);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00') });
});

describe.each(WIDGET_NAMES)('%s', (widgetName) => {
  test.each(UI_LANGUAGES)(
    'shows its title, headline and body at the wide size in %s',
    async (uiLanguage) => {
      const source = createSource({ uiLanguage });
      const { title, headline, body } = await source.loadContent(widgetName);

      const { light } = await runWidgetTask(source, { widgetName, width: 320 });

      expect(listTexts(light)).toEqual(expect.arrayContaining([title, headline, body]));
    },
  );

  test('opens its deep link', async () => {
    const { url } = await createSource().loadContent(widgetName);

    const { light } = await runWidgetTask(createSource(), { widgetName });

    expect(light.props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: url } });
  });
});

test('a widget has a tree for each scheme', async () => {
  const { light, dark } = await runWidgetTask(createSource());

  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#FFFDF7', '#221C15']);
});

test('characters without stroke data are drawn as text', async () => {
  const { light } = await runWidgetTask(createSource({}, null));

  expect(listTexts(light)).toEqual(['My surname', '陈', 'Chén', '5th by population']);
});

test('a redraw schedules the next one at local midnight', async () => {
  await runWidgetTask(createSource());

  expect(systemModule.scheduleWidgetRefresh).toHaveBeenCalledWith(
    new Date('2027-01-09T00:00').getTime(),
  );
});

test('a deleted widget schedules no redraw', async () => {
  await runWidgetTask(createSource(), { widgetAction: 'WIDGET_DELETED' });

  expect(systemModule.scheduleWidgetRefresh).not.toHaveBeenCalled();
});

test('an update draws only the widgets that are on the home screen', async () => {
  getWidgetInfo.mockImplementation(async (widgetName) =>
    widgetName === 'DailyWidget' ? [{ widgetName, widgetId: 7, ...SMALL_SIZE }] : [],
  );

  await createAndroidWidgetHost(systemModule).updateWidgets(createSource());
  await jest.advanceTimersByTimeAsync(0);

  expect(drawWidgetById.mock.calls).toEqual([[expect.anything(), 'DailyWidget', 7]]);
});
