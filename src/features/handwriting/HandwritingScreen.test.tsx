import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getCanvasStrokes } from '@dev/getCanvasStrokes';
import { createTestServices } from '@dev/testing/createTestServices';
import { drawStrokes } from '@dev/testing/drawStrokes';
import { renderApp } from '@dev/testing/renderApp';

import * as recognizer from './domain/recognizeCharacter';

const path = 'handwriting';
const HORIZONTAL_STROKE = [
  [100, 500],
  [500, 500],
  [900, 500],
];

test('the model is not read before the screen opens', async () => {
  const { services } = await renderApp();

  expect(services.assets.readBytes).not.toHaveBeenCalled();
});

test('the recogniser runs once for each stroke', async () => {
  const recognizeCharacter = jest.spyOn(recognizer, 'recognizeCharacter');
  await renderApp({ path });

  await drawStrokes(getCanvasStrokes('王'));

  expect(recognizeCharacter).toHaveBeenCalledTimes(4);
});

test('a traditional form drawn in reverse order opens its entry', async () => {
  const { user } = await renderApp({ path });
  await drawStrokes(getCanvasStrokes('陳').reverse());

  await user.press(await screen.findByRole('button', { name: '陈 Chén' }));

  expect(screen.getByRole('heading', { name: '陈 Chén' })).toBeVisible();
});

test('a character of a compound offers that compound', async () => {
  await renderApp({ path });

  await drawStrokes(getCanvasStrokes('欧'));

  expect(await screen.findByRole('button', { name: '欧阳 Ōuyáng' })).toBeVisible();
});

test('a character that is only in a compound has its reading in that surname', async () => {
  await renderApp({ path });

  await drawStrokes(getCanvasStrokes('父'));

  expect(await screen.findByText('fǔ')).toBeVisible();
});

test('a candidate outside the collection is labelled', async () => {
  await renderApp({ path });

  await drawStrokes([HORIZONTAL_STROKE]);

  expect((await screen.findAllByText('Not a surname'))[0]).toBeVisible();
});

test('candidates outside the collection share one footnote', async () => {
  await renderApp({ path });

  await drawStrokes([HORIZONTAL_STROKE]);

  expect(await screen.findAllByText(/holds 967 surnames/)).toHaveLength(1);
});

test.each([
  ['pinyin', 'yī'],
  ['zhuyin', 'ㄧ'],
])('a candidate outside the collection has its reading in %s', async (phoneticSystem, reading) => {
  await renderApp({ path, settings: { phoneticSystem } });

  await drawStrokes([HORIZONTAL_STROKE]);

  expect(await screen.findByText(reading)).toBeVisible();
});

test('the best candidate is announced to screen readers', async () => {
  await renderApp({ path });

  await drawStrokes(getCanvasStrokes('王'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Closest match: 王');
});

test('Undo removes the last stroke', async () => {
  const { user } = await renderApp({ path });
  await drawStrokes([
    HORIZONTAL_STROKE,
    [
      [500, 100],
      [500, 500],
      [500, 900],
    ],
  ]);

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('一')).toBeVisible();
});

test('Clear returns to the instructions', async () => {
  const { user } = await renderApp({ path });
  await drawStrokes(getCanvasStrokes('王'));

  await user.press(screen.getByRole('button', { name: 'Clear' }));

  expect(await screen.findByRole('heading', { name: 'Copy one character' })).toBeVisible();
});

test('Undo restores a cleared drawing', async () => {
  const { user } = await renderApp({ path });
  await drawStrokes(getCanvasStrokes('王'));
  await user.press(screen.getByRole('button', { name: 'Clear' }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('button', { name: '王 Wáng' })).toBeVisible();
});

test('Retry loads a model that could not be read', async () => {
  const services = createTestServices();
  services.assets.readBytes.mockRejectedValueOnce(new Error('Read failed'));
  const { user } = await renderApp({ path, services });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));
  await screen.findByRole('img', { name: 'Drawing area' });
  await drawStrokes(getCanvasStrokes('王'));

  expect(await screen.findByRole('button', { name: '王 Wáng' })).toBeVisible();
});
