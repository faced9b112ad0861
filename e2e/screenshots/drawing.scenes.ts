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

function createTracingScene(selectStrokes) {
  return {
    path: `surname/${getSurnameId('李')}/trace`,
    prepareScene: async (page, t) => {
      await page.getByRole('button', { name: t('tracer:start') }).click();
      const canvas = page.getByRole('img', { name: t('tracer:canvas', { character: '李' }) });
      await drawStrokes(canvas, selectStrokes(getCanvasStrokes('李')));
    },
  };
}

defineScenes({
  'handwriting-empty': { path: 'handwriting' },
  handwriting: createHandwritingScene('李'),
  'handwriting-compound': createHandwritingScene('司'),
  'handwriting-unavailable': {
    prepareScene: async (page, t) => {
      await page.route(/\.bin/, (route) => route.abort());
      await page.getByRole('button', { name: t('home:shortcut.handwriting') }).click();
    },
  },
  'tracer-watch': {
    path: `surname/${getSurnameId('欧阳')}/trace`,
    prepareScene: (page, t) =>
      page.getByRole('button', { name: t('tracer:nextStroke') }).click({ clickCount: 2 }),
  },
  'tracer-hint': createTracingScene((strokes) => [
    ...strokes.slice(0, 2),
    ...Array(3).fill(strokes[6]),
  ]),
  'tracer-result': createTracingScene((strokes) => strokes),
  'tracer-missing': {
    path: `surname/${getSurnameId('鄺')}/trace`,
    settings: { englishScript: 'traditional' },
  },
});
