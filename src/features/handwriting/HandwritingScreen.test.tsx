import { screen } from '@testing-library/react-native';

import { getCanvasStrokes } from '@dev/getCanvasStrokes';
import { createTestServices } from '@dev/testing/createTestServices';
import { drawStrokes } from '@dev/testing/drawStrokes';
import { renderApp } from '@dev/testing/renderApp';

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

test('a candidate outside the collection is labelled, with one footnote', async () => {
  await renderApp({ path });

  await drawStrokes([HORIZONTAL_STROKE]);

  expect((await screen.findAllByText('Not a surname')).length).toBeGreaterThan(0);
  expect(screen.getByText(/holds 967 surnames/)).toBeVisible();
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

test('strokes drawn while the model is unavailable are recognised after Retry', async () => {
  const services = createTestServices();
  services.assets.readBytes.mockRejectedValueOnce(new Error('Read failed'));
  const { user } = await renderApp({ path, services });
  await drawStrokes(getCanvasStrokes('王'));

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: '王 Wáng' })).toBeVisible();
});
