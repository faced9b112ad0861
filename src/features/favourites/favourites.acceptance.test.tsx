import { screen } from '@testing-library/react-native';

import { seedLists } from '@dev/seedRecords';
import { listSurnameLabels } from '@dev/testing/listSurnameLabels';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

test('acceptance 5: Undo within 5 s returns a removed favourite to its list', async () => {
  const { user } = await renderApp({
    path: 'favourites',
    addRecords: seedLists([{ name: 'Family', surnames: ['林', '陈', '黄'] }]),
  });
  await user.press(screen.getByRole('radio', { name: 'Family · 3' }));
  await user.press(screen.getByRole('button', { name: 'Edit' }));
  await user.press(screen.getByRole('button', { name: 'Remove 陈 Chén' }));
  expect(screen.queryByRole('button', { name: '陈 Chén' })).toBeNull();

  await advanceTime(4500);
  await user.press(screen.getByRole('button', { name: 'Undo' }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(listSurnameLabels()).toEqual(['林 Lín', '陈 Chén', '黄 Huáng']);
});
