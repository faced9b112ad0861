import { getCanvasStrokes } from '@dev/getCanvasStrokes';
import { getSurnameId } from '@dev/getSurnameId';

import { defineScenes } from '../support/defineScenes';
import { drawStrokes } from '../support/drawStrokes';

function createHandwritingScene(character) {
  return {
    path: 'handwriting',
    prepareScene: (page, t) =>
      drawStrokes(
        page.getByRole('img', { name: t('handwriting:canvas') }),
        getCanvasStrokes(character),
      ),
  };
}

async function traceStrokes(page, t, character, strokes) {
  await page.getByRole('button', { name: t('tracer:start') }).click();
  await drawStrokes(page.getByRole('img', { name: t('tracer:canvas', { character }) }), strokes);
}

function createTracingScene(selectStrokes) {
  return {
    path: `surname/${getSurnameId('李')}/trace`,
    prepareScene: (page, t) => traceStrokes(page, t, '李', selectStrokes(getCanvasStrokes('李'))),
  };
}

defineScenes({
  'handwriting-empty': { path: 'handwriting' },
  handwriting: createHandwritingScene('李'),
  'handwriting-compound': createHandwritingScene('司'),
  'handwriting-zhuyin': { ...createHandwritingScene('俟'), settings: { phoneticSystem: 'zhuyin' } },
  'handwriting-unavailable': {
    prepareScene: async (page, t) => {
      await page.route(/\.bin/, (route) => route.abort());
      await page.getByRole('button', { name: t('home:shortcut.handwriting') }).click();
    },
  },
  'tracer-watch': {
    path: `surname/${getSurnameId('欧阳')}/trace`,
    prepareScene: (page, t) =>
      page.getByRole('radio', { name: t('tracer:strokeNumber', { number: 3 }) }).click(),
  },
  'tracer-reversed': createTracingScene((strokes) => [
    ...strokes.slice(0, 4),
    strokes[4].reverse(),
  ]),
  'tracer-hint': createTracingScene((strokes) => [
    ...strokes.slice(0, 2),
    ...Array(3).fill(strokes[6]),
  ]),
  'tracer-result': createTracingScene((strokes) => strokes),
  'tracer-result-skipped': {
    path: `surname/${getSurnameId('上官')}/trace`,
    prepareScene: async (page, t) => {
      for (const character of '上官') {
        await traceStrokes(page, t, character, getCanvasStrokes(character).slice(0, -1));
        await page.getByRole('button', { name: t('tracer:skip') }).click();
      }
    },
  },
  'tracer-unavailable': {
    path: `surname/${getSurnameId('李')}/trace`,
    prepareScene: async (page) => {
      await page.route(/glyphShard/, (route) => route.abort());
      await page.reload();
    },
  },
  'tracer-missing': {
    path: `surname/${getSurnameId('鄺')}/trace`,
    settings: { englishScript: 'traditional' },
  },
});
