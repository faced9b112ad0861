import { applyUndo, deleteWithUndo, discardExpiredUndoEntries } from './undo';
import { createEmptyUserData, putRecords } from './userData';

const favourite = { listId: 'default', surnameId: 10, addedAt: 100 };
const DELETION_TIME = 1000;

function createDataAfterDeletion() {
  const data = putRecords(createEmptyUserData(), 'favourites', [favourite], 100);
  return deleteWithUndo(
    data,
    { id: 'undo-1', kind: 'favourite', keys: { favourites: ['default:10'] } },
    DELETION_TIME,
  );
}

test('undo restores a record with its original date', () => {
  const data = applyUndo(createDataAfterDeletion(), 'undo-1', 2000);

  expect(data.favourites.get('default:10')).toMatchObject(favourite);
});

test('a restored record is newer than its tombstone, even after the clock moved back', () => {
  const data = applyUndo(createDataAfterDeletion(), 'undo-1', 500);

  expect(data.favourites.get('default:10').updatedAt).toBeGreaterThan(DELETION_TIME);
});

test('undo removes the tombstone', () => {
  expect(applyUndo(createDataAfterDeletion(), 'undo-1', 2000).tombstones.size).toBe(0);
});

test('undo keeps a record that was created again meanwhile', () => {
  const editedData = putRecords(
    createDataAfterDeletion(),
    'favourites',
    [{ ...favourite, addedAt: 1500 }],
    1500,
  );

  expect(applyUndo(editedData, 'undo-1', 2000).favourites.get('default:10').addedAt).toBe(1500);
});

test.each([
  [4999, 1],
  [5000, 0],
])(
  '%i ms after the deletion, %i undo entry remains with its payload',
  (elapsedMs, expectedCount) => {
    const { undoEntries, undoRecords } = discardExpiredUndoEntries(
      createDataAfterDeletion(),
      DELETION_TIME + elapsedMs,
    );

    expect([undoEntries.size, undoRecords.size]).toEqual([expectedCount, expectedCount]);
  },
);

test('deleting a record that is already deleted adds no undo entry', () => {
  const data = createDataAfterDeletion();
  const deletion = { id: 'undo-2', kind: 'favourite', keys: { favourites: ['default:10'] } };

  expect(deleteWithUndo(data, deletion, 2000)).toBe(data);
});
