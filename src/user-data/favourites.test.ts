import { getSurnameId } from '@dev/getSurnameId';
import { seedLists } from '@dev/seedRecords';

import {
  canCreateList,
  listFavouriteLists,
  saveList,
  selectFavouriteKeys,
  selectListKeys,
  validateListName,
} from './favourites';
import { applyUndo, deleteWithUndo } from './undo';
import { createEmptyUserData } from './userData';

const NOW = 10_000;
const CHEN_ID = getSurnameId('陈');
const LIN_ID = getSurnameId('林');

function createData(lists) {
  return seedLists(lists)(createEmptyUserData(), NOW);
}

function createDataWithUserLists(userListCount) {
  return createData(Array.from({ length: userListCount }, (_, index) => ({ name: `L${index}` })));
}

function listContents(data) {
  return listFavouriteLists(data, 'Default').map(({ name, surnameIds }) => [name, surnameIds]);
}

function deleteList(data, listId) {
  return deleteWithUndo(
    data,
    { id: 'undo-list', kind: 'list', keys: selectListKeys(data, listId) },
    NOW,
  );
}

function removeChen(data, listId) {
  const keys = selectFavouriteKeys(data, { listId, surnameId: CHEN_ID });
  return deleteWithUndo(data, { id: 'undo-favourite', kind: 'favourite', keys }, NOW);
}

function restoreFavouriteOfDeletedList() {
  const data = createData([{ name: 'Family', surnames: ['陈', '林'] }]);
  return applyUndo(deleteList(removeChen(data, 'list-0'), 'list-0'), 'undo-favourite', NOW);
}

test.each([
  ['', 'empty'],
  ['a', null],
  ['𠮷'.repeat(30), null],
  ['a'.repeat(31), 'tooLong'],
  ['Family', 'duplicate'],
])('the list name "%s" has the error %s', (name, expectedError) => {
  expect(validateListName(name, ['Family'])).toBe(expectedError);
});

test.each([
  [48, true],
  [49, false],
])('with %i lists beside the default list, canCreateList is %s', (userListCount, expected) => {
  expect(canCreateList(createDataWithUserLists(userListCount))).toBe(expected);
});

test('renaming a list keeps its position', () => {
  const data = saveList(createDataWithUserLists(2), { id: 'list-0', name: 'Renamed' }, NOW);

  expect(listContents(data).map(([name]) => name)).toEqual(['Default', 'Renamed', 'L1']);
});

test('undo of a list deletion restores the order of the lists and of their surnames', () => {
  const data = createData([{ name: 'Family', surnames: ['林', '赵', '陈'] }, { name: 'Friends' }]);

  const restoredData = applyUndo(deleteList(data, 'list-0'), 'undo-list', NOW + 1000);

  expect(listContents(restoredData)).toEqual(listContents(data));
});

test('undo of a list deletion keeps each list, even beyond the limit', () => {
  const data = saveList(
    deleteList(createDataWithUserLists(49), 'list-0'),
    { id: 'new', name: 'New' },
    NOW,
  );

  expect(listContents(applyUndo(data, 'undo-list', NOW))).toHaveLength(51);
});

describe('a favourite that is restored after the deletion of its list', () => {
  test('is in the default list', () => {
    expect(listContents(restoreFavouriteOfDeletedList())).toEqual([['Default', [CHEN_ID]]]);
  });

  test('returns to its list when that is restored too', () => {
    const data = applyUndo(restoreFavouriteOfDeletedList(), 'undo-list', NOW);

    expect(listContents(data)).toEqual([
      ['Default', []],
      ['Family', [CHEN_ID, LIN_ID]],
    ]);
  });

  test('can be removed from the default list', () => {
    expect(removeChen(restoreFavouriteOfDeletedList(), 'default').favourites.size).toBe(0);
  });
});
