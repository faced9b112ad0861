import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { seedLists } from '@dev/seedRecords';
import { renderApp } from '@dev/testing/renderApp';

async function openNewListSheet(lists = []) {
  const app = await renderApp({ path: 'favourites', addRecords: seedLists(lists) });
  await app.user.press(screen.getByRole('button', { name: 'New list' }));
  return app;
}

async function editFamilyList() {
  const app = await renderApp({
    path: 'favourites',
    addRecords: seedLists([{ name: 'Family', surnames: ['陈'] }]),
  });
  await app.user.press(screen.getByRole('radio', { name: 'Family · 1' }));
  await app.user.press(screen.getByRole('button', { name: 'Edit' }));
  return app;
}

function setListName(text) {
  fireEvent.changeText(screen.getByLabelText('List name'), text);
}

test('the empty state leads to Browse', async () => {
  const { user } = await renderApp({ path: 'favourites' });

  await user.press(screen.getByRole('button', { name: 'Browse surnames' }));

  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});

test('a new list is selected, with its name trimmed', async () => {
  const { user } = await openNewListSheet();

  setListName('  Family ');
  await user.press(screen.getByRole('button', { name: 'Create list' }));

  expect(screen.getByRole('radio', { name: 'Family · 0' })).toBeChecked();
});

test('a name of 31 characters is refused with the limit', async () => {
  const { user } = await openNewListSheet();

  setListName('家'.repeat(31));
  await user.press(screen.getByRole('button', { name: 'Create list' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
});

test('uncommitted pinyin may exceed the length limit', async () => {
  const { user } = await openNewListSheet();
  const prefix = '家'.repeat(29);

  setListName(prefix);
  await user.type(screen.getByLabelText('List name'), 'huang');
  expect(screen.getByLabelText('List name')).toHaveDisplayValue(`${prefix}huang`);
  setListName(`${prefix}黄`);
  await user.press(screen.getByRole('button', { name: 'Create list' }));

  expect(screen.getByRole('radio', { name: `${prefix}黄 · 0` })).toBeVisible();
});

test('an unsaved name survives closing the sheet', async () => {
  const { user } = await openNewListSheet();
  setListName('Fam');

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name: 'New list' }));

  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Fam');
});

test('a 51st list is refused', async () => {
  await openNewListSheet(Array.from({ length: 49 }, (_, index) => ({ name: `L${index}` })));

  expect(screen.getByText(/up to 50 lists/)).toBeVisible();
  expect(screen.queryByLabelText('List name')).toBeNull();
});

test('a list can be renamed', async () => {
  const { user } = await editFamilyList();

  await user.press(screen.getByRole('button', { name: 'Rename list' }));
  setListName('家人');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('radio', { name: '家人 · 1' })).toBeChecked();
});

test('Undo restores a deleted list with its surnames', async () => {
  const { user } = await editFamilyList();
  await user.press(screen.getByRole('button', { name: 'Delete list' }));
  expect(screen.getByText('No favourites yet')).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByRole('radio', { name: 'Family · 1' })).toBeChecked();
});

test('the default list cannot be deleted', async () => {
  const { user } = await renderApp({
    path: 'favourites',
    addRecords: seedLists([{ surnames: ['陈'] }]),
  });

  await user.press(screen.getByRole('button', { name: 'Edit' }));

  expect(screen.queryByRole('button', { name: 'Delete list' })).toBeNull();
});

test('grouping by element adds its heading', async () => {
  const { user } = await renderApp({
    path: 'favourites',
    addRecords: seedLists([{ surnames: ['林'] }]),
  });

  await user.press(screen.getByRole('button', { name: 'Sort and group, Date added' }));
  await user.press(screen.getByRole('radio', { name: 'Element' }));
  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('heading', { name: 'Wood' })).toBeVisible();
});

test('group headings remain while editing', async () => {
  const { user } = await renderApp({
    path: 'favourites',
    addRecords: seedLists([{ surnames: ['林'] }]),
    settings: { favouriteGrouping: 'element' },
  });

  await user.press(screen.getByRole('button', { name: 'Edit' }));

  expect(screen.getByRole('heading', { name: 'Wood' })).toBeVisible();
});

test('a layout that is chosen while editing applies at once', async () => {
  const { user } = await editFamilyList();

  await user.press(screen.getByRole('button', { name: 'Layout' }));
  await user.press(screen.getByRole('radio', { name: 'Cards' }));

  expect(screen.getByRole('button', { name: '陈 Chén' })).toHaveTextContent(/7 strokes/);
});

test('a press on the active tab scrolls to the top', async () => {
  const { user } = await renderApp({
    path: 'favourites',
    addRecords: seedLists([{ surnames: ['林'] }]),
  });
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await user.press(screen.getByRole('tab', { name: 'Favourites' }));

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
