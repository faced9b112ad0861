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

test('Pause stops the animation at the current stroke', async () => {
  const { user } = await renderTracer('王');

  await user.press(await screen.findByRole('button', { name: 'Pause' }));
  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Stroke 1 of 4' })).toBeVisible();
});

test('Play continues with the next stroke', async () => {
  const { user } = await renderTracer('王');
  await user.press(await screen.findByRole('button', { name: 'Pause' }));

  await user.press(screen.getByRole('button', { name: 'Play' }));

  expect(screen.getByRole('radio', { name: 'Stroke 2' })).toBeChecked();
});

test('a step of the stroke order diagram shows its stroke', async () => {
  const { user } = await renderTracer('王');

  await user.press(await screen.findByRole('radio', { name: 'Stroke 3' }));

  expect(screen.getByRole('heading', { name: 'Stroke 3 of 4' })).toBeVisible();
});

test('Replay returns to the first stroke after the animation has ended', async () => {
  const { user } = await renderTracer('王');
  await screen.findByRole('button', { name: 'Replay' }, { timeout: 5000, interval: 500 });

  await user.press(screen.getByRole('button', { name: 'Replay' }));

  expect(screen.getByRole('heading', { name: 'Stroke 1 of 4' })).toBeVisible();
});

test('the result counts the strokes that were right first time', async () => {
  await startTracing('王');

  await drawStrokes([WANG_STROKES[3], ...WANG_STROKES]);

  expect(screen.getByText('3 of 4 strokes right first time')).toBeVisible();
});

test.each([
  ['with a miss suggests practice', [WANG_STROKES[3], ...WANG_STROKES], 1],
  ['without a miss suggests no practice', WANG_STROKES, 0],
])('a result %s', async (_name, strokes, expectedCount) => {
  await startTracing('王');

  await drawStrokes(strokes);

  expect(screen.queryAllByText('Practise the gold strokes')).toHaveLength(expectedCount);
});

test.each([
  [1, /Try again/],
  [2, /One more try/],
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

test('the second character of a compound can be watched first', async () => {
  const { user } = await renderTracer('上官');

  await user.press(screen.getByRole('radio', { name: '官', checked: false }));

  expect(await screen.findByRole('img', { name: 'Stroke order of 官' })).toBeVisible();
});

test('tracing starts with the outline', async () => {
  await startTracing('王');

  expect(screen.getByTestId('outline')).toBeOnTheScreen();
});

test('the outline can be hidden while tracing', async () => {
  const { user } = await startTracing('王');

  await user.press(screen.getByRole('button', { name: 'Hide the outline' }));

  expect(screen.queryByTestId('outline')).toBeNull();
});

test('a retry without the outline offers to show it', async () => {
  const { user } = await startTracing('王');
  await drawStrokes(WANG_STROKES);

  await user.press(screen.getByRole('button', { name: 'Try without the outline' }));

  expect(screen.getByRole('button', { name: 'Show the outline' })).toBeVisible();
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

test.each([
  ['a miss', [WANG_STROKES[3]], 'Not quite. Try again. Stroke 1 of 4'],
  ['a second correct stroke', WANG_STROKES.slice(0, 2), 'Good. Now the next stroke. Stroke 3 of 4'],
  ['the result', WANG_STROKES, '4 of 4 strokes right first time'],
])('%s is announced to screen readers', async (_name, strokes, expectedMessage) => {
  await startTracing('王');

  await drawStrokes(strokes);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
});
