import { getSurnameId } from '@dev/getSurnameId';
import { seedStorage } from '@dev/seedStorage';
import { createTestServices } from '@dev/testing/createTestServices';

import { registerWidgetTask } from './registerWidgetTask';

async function loadBackgroundSource(services, settings) {
  await seedStorage(services.storage, { settings });
  registerWidgetTask(services);
  const [loadSource] = services.widgets.registerBackgroundSource.mock.lastCall;
  return loadSource();
}

test('the background task reads the stored settings', async () => {
  const settings = { mySurnameId: getSurnameId('欧阳'), uiLanguage: 'zh-Hant' };

  const source = await loadBackgroundSource(createTestServices(), settings);

  expect(await source.loadContent('MineWidget')).toMatchObject({ characters: '歐陽' });
});

test('an unreadable detail is replaced by the position in the classic', async () => {
  const services = createTestServices();
  services.assets.readText.mockRejectedValue(new Error('Read failed'));

  const source = await loadBackgroundSource(services, { mySurnameId: 10 });

  expect(await source.loadContent('MineWidget')).toMatchObject({ body: 'No. 10 in the classic' });
});

test('the glyph of a compound surname has one path for each character', async () => {
  const source = await loadBackgroundSource(createTestServices());

  expect((await source.loadGlyphSvg('欧阳', '#000000')).match(/<path/g)).toHaveLength(2);
});

test('a character without stroke data has no glyph', async () => {
  const source = await loadBackgroundSource(createTestServices());

  expect(await source.loadGlyphSvg('鄺', '#000000')).toBeNull();
});
