import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { addKnownCards } from '@dev/studySeeds';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

test('Recite shows the line reached', async () => {
  await renderApp({ path: 'study', settings: { reciteLine: 20 } });

  expect(screen.getByRole('button', { name: 'Recite, Line 20 of 142' })).toBeVisible();
});

test('the due count omits cards outside the study scope', async () => {
  await renderApp({
    path: 'study',
    addRecords: (data, now) =>
      addKnownCards(data, ['王', '李', '万俟'], now - 60 * millisecondsInMinute),
  });

  expect(screen.getByRole('button', { name: 'Academy, 2 cards due' })).toBeVisible();
});

test('the due count rises when a card falls due', async () => {
  await renderApp({ path: 'study', addRecords: (data, now) => addKnownCards(data, ['王'], now) });
  expect(screen.getByRole('button', { name: 'Academy, No cards due' })).toBeVisible();

  await advanceTime(11 * millisecondsInMinute);

  expect(screen.getByRole('button', { name: 'Academy, 1 card due' })).toBeVisible();
});

test('the progress card shows the Known count', async () => {
  await renderApp({ path: 'study', addRecords: (data, now) => addKnownCards(data, ['王'], now) });

  expect(screen.getByRole('button', { name: 'Progress, 1 of 967 known' })).toBeVisible();
});

test.each(['Recite', 'Academy', 'Progress', 'Handwriting', 'Stats', 'Naming'])(
  'the %s card opens its screen',
  async (title) => {
    const { user } = await renderApp({ path: 'study' });

    await user.press(screen.getByRole('button', { name: new RegExp(`^${title},`) }));

    expect(await screen.findByRole('button', { name: 'Back' })).toBeVisible();
    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  },
);
