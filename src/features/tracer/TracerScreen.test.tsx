import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getCanvasStrokes } from '@dev/getCanvasStrokes';
import { getSurnameId } from '@dev/getSurnameId';
import { drawStrokes } from '@dev/testing/drawStrokes';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const WANG_STROKES = getCanvasStrokes('王');

function renderTracer(characters, settings = {}) {
  return renderApp({ path: `surname/${getSurnameId(characters)}/trace`, settings });
}

async function startTracing(characters) {
  const app = await renderTracer(characters);
  await app.user.press(await screen.findByRole('button', { name: 'Start tracing' }));
  return app;
}

test('the animation advances by itself', async () => {
  await renderTracer('王');
  await screen.findByRole('heading', { name: 'Stroke 1 of 4' });

  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'Stroke 2 of 4' })).toBeVisible();
});

test('stepping pauses the animation', async () => {
  const { user } = await renderTracer('王');

  await user.press(await screen.findByRole('button', { name: 'Next stroke' }));
  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Stroke 2 of 4' })).toBeVisible();
});

test('Replay returns to the first stroke', async () => {
  const { user } = await renderTracer('王');
  await user.press(await screen.findByRole('button', { name: 'Next stroke' }));

  await user.press(screen.getByRole('button', { name: 'Replay' }));

  expect(screen.getByRole('heading', { name: 'Stroke 1 of 4' })).toBeVisible();
});

test('the result counts the strokes that were right first time', async () => {
  await startTracing('王');

  await drawStrokes([WANG_STROKES[3], ...WANG_STROKES]);

  expect(screen.getByText('3 of 4 strokes right first time')).toBeVisible();
});

test.each([
  [2, /Try again/],
  [3, /Follow the coloured stroke/],
])('after %i misses the message is %s', async (missCount, expectedMessage) => {
  await startTracing('王');

  await drawStrokes(Array(missCount).fill(WANG_STROKES[3]));

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('a stroke drawn backwards repeatedly has its direction explained', async () => {
  await startTracing('王');

  await drawStrokes(Array(4).fill([...WANG_STROKES[0]].reverse()));

  expect(screen.getByText(/wrong direction/)).toBeVisible();
});

test('Skip moves to the next stroke', async () => {
  const { user } = await startTracing('王');

  await user.press(screen.getByRole('button', { name: 'Skip stroke' }));

  expect(screen.getByRole('heading', { name: 'Stroke 2 of 4' })).toBeVisible();
});

test('a compound continues with its second character', async () => {
  await startTracing('上官');

  await drawStrokes(getCanvasStrokes('上'));

  expect(await screen.findByRole('img', { name: 'Stroke order of 官' })).toBeVisible();
});

test('a retry without the outline starts on a blank canvas', async () => {
  const { user } = await startTracing('王');
  const countOutlines = () =>
    screen.getByRole('img', { name: 'Tracing area for 王' }).findAllByProps({ fillOpacity: 0.6 })
      .length;
  expect(countOutlines()).toBeGreaterThan(0);
  await drawStrokes(WANG_STROKES);

  await user.press(screen.getByRole('button', { name: 'Try without the outline' }));

  expect(countOutlines()).toBe(0);
});

test.each([
  ['鄔', '邬'],
  ['酈', '郦'],
  ['厙', '厍'],
  ['閆', '闫'],
  ['緱', '缑'],
  ['鄺', '邝'],
])('%s has no stroke data, so the tracer offers %s', async (traditional, simplified) => {
  const { user } = await renderTracer(traditional, { englishScript: 'traditional' });

  await user.press(await screen.findByRole('button', { name: `Trace ${simplified}` }));

  expect(await screen.findByRole('img', { name: `Stroke order of ${simplified}` })).toBeVisible();
});

test('a miss is announced to screen readers', async () => {
  await startTracing('王');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await drawStrokes([WANG_STROKES[3]]);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/Try again/),
  );
});
