import { addFavourite, saveList } from '@/user-data/favourites';
import { DEFAULT_LIST_ID } from '@/user-data/records';
import { putRecords } from '@/user-data/userData';
import type { UserDataUpdate } from '@/user-data/userDataStore';

import { getSurnameId } from './getSurnameId';

interface ListSeed {
  /** Omitted for the default list. */
  name?: string;
  /** Most recently added first. */
  surnames?: string[];
}

/** Returns an update that adds `lists`. A named list has the id `list-<index>`. */
export function seedLists(lists: ListSeed[]): UserDataUpdate {
  return (data, now) => {
    let result = data;
    for (const [listIndex, { name, surnames = [] }] of lists.entries()) {
      const listId = name === undefined ? DEFAULT_LIST_ID : `list-${listIndex}`;
      if (name !== undefined)
        result = saveList(result, { id: listId, name }, now - lists.length + listIndex);
      for (const [index, surnameId] of surnames.map(getSurnameId).entries())
        result = addFavourite(result, { listId, surnameId }, now - 1 - index);
    }
    return result;
  };
}

/** Returns an update that adds `notes`, most recently edited first, with the ids `note-<index>`. */
export function seedNotes(notes: [surname: string, body: string][]): UserDataUpdate {
  return (data, now) =>
    putRecords(
      data,
      'notes',
      notes.map(([surname, body], index) => ({
        id: `note-${index}`,
        surnameId: getSurnameId(surname),
        body,
        editedAt: now - 1 - index,
      })),
      now,
    );
}
