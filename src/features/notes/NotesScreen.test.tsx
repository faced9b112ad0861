import { screen } from '@testing-library/react-native';

import { getSurnameId } from '@dev/getSurnameId';
import { seedNotes } from '@dev/seedRecords';
import { renderApp } from '@dev/testing/renderApp';

const addRecords = seedNotes([
  ['陈', 'Note A'],
  ['林', 'Note B'],
  ['陈', 'Note C'],
]);

function listVisibleBodies() {
  return screen.getAllByText(/^Note [A-C]$/).map((text) => text.props.children);
}

test('My notes on Home lists each note, newest first', async () => {
  const { user } = await renderApp({ addRecords });

  await user.press(screen.getByRole('button', { name: 'My notes, 3 notes' }));

  expect(listVisibleBodies()).toEqual(['Note A', 'Note B', 'Note C']);
});

test('Detail shows each note of its surname', async () => {
  await renderApp({ path: `surname/${getSurnameId('陈')}`, addRecords });

  expect(listVisibleBodies()).toEqual(['Note A', 'Note C']);
});

test('an older note of a surname opens in the editor', async () => {
  const { user } = await renderApp({ path: 'notes', addRecords });

  await user.press(screen.getByRole('button', { name: 'Note C' }));

  expect(screen.getByLabelText('My note')).toHaveDisplayValue('Note C');
});

test('Delete removes only its own note', async () => {
  const { user, readStoredData } = await renderApp({ path: 'notes', addRecords });

  await user.press(screen.getAllByRole('button', { name: 'Delete note, 陈 Chén' })[0]);

  expect([...(await readStoredData()).notes.keys()].sort()).toEqual(['note-1', 'note-2']);
});

test('the Traditional interface does not convert a note', async () => {
  await renderApp({
    path: 'notes',
    settings: { uiLanguage: 'zh-Hant' },
    addRecords: seedNotes([['李', '李松仁的后人']]),
  });

  expect(screen.getByText('李松仁的后人')).toBeVisible();
});
