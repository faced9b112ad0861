import { fireEvent, screen } from '@testing-library/react-native';

import { SURNAMES } from '@/catalog/surnames';
import { getSurnameId } from '@dev/getSurnameId';
import { readDetail } from '@dev/readDetail';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

async function renderDetail(characters, settings = {}) {
  const app = await renderApp({ path: `surname/${getSurnameId(characters)}`, settings });
  await screen.findAllByRole('tab');
  return app;
}

const origin = readDetail('陈').origins[0];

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
  const { user, services } = await renderDetail('冯');
  const readFile = services.assets.readText.getMockImplementation();
  services.assets.readText.mockRejectedValue(new Error('Read failed'));
  await user.press(screen.getByRole('button', { name: 'Next, 陈 Chén' }));
  await screen.findByRole('heading', { name: 'Detail unavailable' });

  services.assets.readText.mockImplementation(readFile);
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(origin.en)).toBeVisible();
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

test('an entry without migration has no heading for it', async () => {
  const { hanzi } = SURNAMES.find((surname) => readDetail(surname.hanzi).migration.length === 0);

  await renderDetail(hanzi);

  expect(screen.queryByRole('heading', { name: 'Migration' })).toBeNull();
  expect(screen.getByText(/no reliable record.*migration/)).toBeVisible();
});

test('a surname counted with another is not shown as rare', async () => {
  await renderDetail('肖');

  expect(screen.getByText('counted with it (2013)')).toBeVisible();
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
