import { CARD_STYLES } from '@/features/share-card/domain/cardFormats';
import { getSurnameId } from '@dev/getSurnameId';

import { defineScenes } from '../support/defineScenes';

function createScene(characters, prepareScene) {
  return { path: `surname/${getSurnameId(characters)}/share`, prepareScene };
}

function createCardScene(characters, cardStyle, ratio) {
  return createScene(characters, async (page, t) => {
    await page.getByRole('radio', { name: t(`shareCard:style.${cardStyle}`) }).click();
    await page.getByRole('radio', { name: ratio }).click();
  });
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

defineScenes({
  ...Object.fromEntries(
    CARD_STYLES.map((cardStyle) => [`share-${cardStyle}`, createCardScene('陈', cardStyle, '4:5')]),
  ),
  'share-compound': createCardScene('欧阳', 'couplet', '9:16'),
  'share-many-strokes': createCardScene('爨', 'copybook', '16:9'),
  'share-spelling': createScene('陈', (page, t) =>
    pressButton(page, t('shareCard:spelling.title')),
  ),
  'share-saved': createScene('陈', async (page, t) => {
    await pressButton(page, t('shareCard:save'));
    await page.getByRole('alert').waitFor();
  }),
  'share-denied': createScene('陈', async (page, t) => {
    await page.evaluate(() => sessionStorage.setItem('photosPermission', 'denied'));
    await pressButton(page, t('shareCard:save'));
  }),
  'share-unavailable': createScene('陈', async (page, t) => {
    await page.route(/detail.*\.dat/, (route) => route.abort());
    await page.reload();
    await page.getByText(t('shareCard:unavailable')).waitFor();
  }),
});
