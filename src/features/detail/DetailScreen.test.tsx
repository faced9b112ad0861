import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SURNAMES } from '@/catalog/surnames';
import { getSurnameId } from '@dev/getSurnameId';
import { readDetail } from '@dev/readDetail';
import { createTestServices } from '@dev/testing/createTestServices';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { listMissingSections } from './domain/sections';

async function renderDetail(characters, settings = {}) {
  const app = await renderApp({ path: `surname/${getSurnameId(characters)}`, settings });
  await screen.findAllByRole('tab');
  return app;
}

async function renderUnavailableDetail() {
  const services = createTestServices();
  const readFile = services.assets.readText.getMockImplementation();
  services.assets.readText.mockRejectedValue(new Error('Read failed'));
  const app = await renderApp({ path: 'surname/陈', services });
  await screen.findByRole('heading', { name: 'Detail unavailable' });
  return { ...app, restoreAssets: () => services.assets.readText.mockImplementation(readFile) };
}

const origin = readDetail('陈').origins[0];
const sparseSurname = SURNAMES.find(
  ({ traditional }) =>
    listMissingSections(readDetail(traditional)).join() === 'clanNames,migration,figures',
);

test.each([
  [{ readingMode: 'bilingual' }, [origin.hans, origin.en]],
  [{ readingMode: 'zh' }, [origin.hans]],
  [{ readingMode: 'en' }, [origin.en]],
  [{ readingMode: 'bilingual', showEnglish: false }, [origin.hans]],
  [{ readingMode: 'en', showEnglish: false }, [origin.en]],
  [{ readingMode: 'zh', uiLanguage: 'zh-Hant' }, [origin.hant]],
  [{ readingMode: 'zh', englishScript: 'traditional' }, [origin.hant]],
])('the settings %j select the languages of the body text', async (settings, expectedTexts) => {
  await renderDetail('陈', settings);

  const visibleTexts = [origin.hans, origin.hant, origin.en].filter((text) =>
    screen.queryByText(text),
  );

  expect(visibleTexts).toEqual(expectedTexts);
});

test('Retry loads a detail that was unavailable', async () => {
  const { user, restoreAssets } = await renderUnavailableDetail();

  restoreAssets();
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(origin.en)).toBeVisible();
});

test('opening an unavailable detail counts as one read', async () => {
  const { readStoredData } = await renderUnavailableDetail();

  expect((await readStoredData()).reads.size).toBe(1);
});

test('Speak reads the summary of an unavailable detail', async () => {
  const { user, services } = await renderUnavailableDetail();
  await user.longPress(screen.getByText(/^Traditional 陳/));

  await user.press(screen.getByRole('button', { name: 'Speak' }));
  await advanceTime(0);

  expect(services.synthesizer.queue).toMatchObject([{ text: '陈' }]);
});

test('Stop ends the speech of an unavailable detail', async () => {
  const { user, services } = await renderUnavailableDetail();
  await user.longPress(screen.getByText(/^Traditional 陳/));
  await user.press(screen.getByRole('button', { name: 'Speak' }));

  await user.press(screen.getByRole('button', { name: 'Stop' }));

  expect(services.synthesizer.queue).toEqual([]);
});

test('a section link is selected before the page has scrolled', async () => {
  const { user } = await renderDetail('陈');

  await user.press(screen.getByRole('tab', { name: 'Couplets' }));

  expect(screen.getByRole('tab', { name: 'Couplets' })).toBeSelected();
});

test('a drag that interrupts a section link selects the section in view', async () => {
  const { user } = await renderDetail('陈');
  await user.press(screen.getByRole('tab', { name: 'Couplets' }));
  const paragraph = screen.getByText(readDetail('陈').origins[0].en);

  fireEvent(paragraph, 'scrollBeginDrag');
  fireEvent.scroll(paragraph, {
    nativeEvent: {
      contentOffset: { y: 0 },
      contentSize: { height: 5000 },
      layoutMeasurement: { height: 700 },
    },
  });

  expect(screen.getByRole('tab', { name: 'Origins' })).toBeSelected();
});

test('screen readers announce the surname that Next shows', async () => {
  const { user } = await renderDetail('冯');

  await user.press(screen.getByRole('button', { name: 'Next, 陈 Chén' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('陈 Chén');
});

test('Next follows the order of the bucket that the page was opened from', async () => {
  const { user } = await renderApp({ path: 'browse/population/top10' });

  await user.press(screen.getByRole('button', { name: '王 Wáng' }));

  expect(await screen.findByRole('button', { name: 'Next, 李 Lǐ' })).toBeVisible();
});

test('a hall chip lists the other surnames with that hall', async () => {
  const { user } = await renderDetail('陈');

  await user.press(screen.getByRole('button', { name: '颍川堂 Yǐngchuān' }));

  expect(screen.getByRole('button', { name: '钟 Zhōng' })).toBeVisible();
});

test('selecting a period shows the shares of that period', async () => {
  const { user } = await renderDetail('王');

  await user.press(screen.getByRole('radio', { name: 'Song' }));

  expect(screen.getByText('14.7%')).toBeVisible();
});

test('an entry without figures has no heading for them', async () => {
  await renderDetail(sparseSurname.traditional);

  expect(screen.queryByRole('heading', { name: 'Figures' })).toBeNull();
});

test('the sources name each topic without a record', async () => {
  await renderDetail(sparseSurname.traditional);

  expect(
    screen.getByText(/surname’s ancestral halls, migration or notable figures\.$/),
  ).toBeVisible();
});

test('a surname counted with another names that surname instead of a rank', async () => {
  await renderDetail('肖');

  expect(screen.getByText('萧 Xiāo')).toBeVisible();
});

test('English-only mode omits the zhuyin of the summary', async () => {
  await renderDetail('陈', { readingMode: 'en' });

  expect(screen.getByText('Traditional 陳')).toBeVisible();
});

test('a regional spelling that is also the Wade-Giles form is listed once', async () => {
  await renderDetail('曾');

  expect(screen.getByText('Tseng Taiwan, Wade-Giles')).toBeVisible();
});

test('the title tells the two entries written 郁 apart', async () => {
  await renderDetail('鬱');

  expect(screen.getByRole('heading', { name: '郁（鬱） Yù' })).toBeVisible();
});

test('the title has no reading when pinyin is off', async () => {
  await renderDetail('陈', { showPinyin: false });

  expect(screen.getByRole('heading', { name: '陈' })).toBeVisible();
});

test('the text size slider enlarges the body text', async () => {
  const { user } = await renderDetail('陈');
  await user.press(screen.getByRole('button', { name: 'Text options' }));

  fireEvent(screen.getByRole('adjustable', { name: 'Text size' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime(0);

  expect(screen.getByText(origin.hans)).toHaveStyle({ fontSize: 19 });
});

test('My surname set on Detail appears on Home', async () => {
  const { user } = await renderDetail('陈');

  await user.press(screen.getByRole('checkbox', { name: 'My surname' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('button', { name: 'My surname, 陈 Chén' })).toBeVisible();
});

test('an alternate reading follows the zhuyin setting', async () => {
  await renderDetail('覃', { phoneticSystem: 'zhuyin' });

  expect(screen.getByText(/Also read ㄊㄢˊ/)).toBeVisible();
});
