import { WIDGET_NAMES } from '@/platform/widgetTypes';
import { createWidgetContext } from '@dev/createWidgetContext';

import { loadWidgetContent } from './widgetContent';

const TODAY = '2027-01-08';

function loadMineWidgetContent(settings) {
  return loadWidgetContent(createWidgetContext(settings), 'MineWidget', TODAY);
}

test('without My Surname the widget opens the picker', async () => {
  expect(await loadMineWidgetContent()).toMatchObject({
    headline: 'Choose yours',
    url: 'xingyuan://picker/mySurname',
  });
});

test('the content follows the script and the phonetic system', async () => {
  const content = await loadMineWidgetContent({
    mySurnameId: 10,
    uiLanguage: 'zh-Hant',
    phoneticSystem: 'zhuyin',
  });

  expect(content).toMatchObject({ title: '我的姓氏', characters: '陳', headline: 'ㄔㄣˊ' });
});

test('the accent has a colour for each scheme', async () => {
  const { colors } = await loadMineWidgetContent({ accent: 'teal' });

  expect([colors.light.accent, colors.dark.accent]).toEqual(['#245E5E', '#7CC2BB']);
});

test.each(WIDGET_NAMES)('%s has no value that a property list rejects', async (name) => {
  const context = createWidgetContext({ mySurnameId: 967, showPinyin: false });

  const values = Object.values(await loadWidgetContent(context, name, TODAY));

  expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
});
