import {
  countCharacters,
  DEFAULT_LIST_ID,
  getRecordKey,
  MAX_LIST_NAME_LENGTH,
  type Records,
} from './records';
import type { RecordKeys } from './undo';
import { putRecords, type UserData } from './userData';

/** Includes the default list. Only creation is refused: undo, import and sync may exceed it. */
export const MAX_LIST_COUNT = 50;

type Favourite = Records['favourites'];
type FavouriteData = Pick<UserData, 'lists' | 'favourites'>;
type FavouriteAddress = Pick<Favourite, 'listId' | 'surnameId'>;
export type ListNameError = 'empty' | 'tooLong' | 'duplicate';

export interface FavouriteList {
  id: string;
  name: string;
  /** Distinct, most recently added first. */
  surnameIds: number[];
}

/**
 * Undo, import and sync can leave a favourite whose list is deleted. It belongs to the default list
 * until its own list is restored.
 */
function resolveListId(lists: UserData['lists'], { listId }: Favourite): string {
  return lists.has(listId) ? listId : DEFAULT_LIST_ID;
}

/** Returns the distinct surname ids of `favourites`, most recently added first. */
export function listFavouriteSurnameIds(favourites: Iterable<Favourite>): number[] {
  const sortedFavourites = [...favourites].sort(
    (first, second) => second.addedAt - first.addedAt || first.surnameId - second.surnameId,
  );
  return [...new Set(sortedFavourites.map(({ surnameId }) => surnameId))];
}

/** Returns the default list, then the user's lists in order of creation. */
export function listFavouriteLists(
  { lists, favourites }: FavouriteData,
  defaultListName: string,
): FavouriteList[] {
  const userLists = [...lists.values()]
    .filter(({ id }) => id !== DEFAULT_LIST_ID)
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));
  const allLists = [{ id: DEFAULT_LIST_ID, name: defaultListName }, ...userLists];
  const favouritesByListId = new Map<string, Favourite[]>(allLists.map(({ id }) => [id, []]));
  for (const favourite of favourites.values())
    favouritesByListId.get(resolveListId(lists, favourite))?.push(favourite);

  return allLists.map(({ id, name }) => ({
    id,
    name,
    surnameIds: listFavouriteSurnameIds(favouritesByListId.get(id) ?? []),
  }));
}

/** Includes the default list, which has no record. */
export function countLists({ lists }: Pick<UserData, 'lists'>): number {
  return lists.size + 1;
}

export function canCreateList(data: Pick<UserData, 'lists'>): boolean {
  return countLists(data) < MAX_LIST_COUNT;
}

export function validateListName(
  name: string,
  otherListNames: readonly string[],
): ListNameError | null {
  if (name === '') return 'empty';
  if (countCharacters(name) > MAX_LIST_NAME_LENGTH) return 'tooLong';
  return otherListNames.includes(name) ? 'duplicate' : null;
}

/** Renames the list with `id`, or creates it. */
export function saveList(
  data: UserData,
  { id, name }: Pick<FavouriteList, 'id' | 'name'>,
  now: number,
): UserData {
  const createdAt = data.lists.get(id)?.createdAt ?? now;
  return putRecords(data, 'lists', [{ id, name, createdAt }], now);
}

export function addFavourite(data: UserData, address: FavouriteAddress, now: number): UserData {
  return putRecords(data, 'favourites', [{ ...address, addedAt: now }], now);
}

function findFavouriteKeys(
  favourites: UserData['favourites'],
  predicate: (favourite: Favourite) => boolean,
): string[] {
  return [...favourites.values()]
    .filter(predicate)
    .map((favourite) => getRecordKey('favourites', favourite));
}

/** Selects the records that put `surnameId` in the list with `listId`. */
export function selectFavouriteKeys(
  { lists, favourites }: FavouriteData,
  { listId, surnameId }: FavouriteAddress,
): RecordKeys {
  return {
    favourites: findFavouriteKeys(
      favourites,
      (favourite) =>
        favourite.surnameId === surnameId && resolveListId(lists, favourite) === listId,
    ),
  };
}

/** Selects the list with `listId` and its favourites. */
export function selectListKeys({ favourites }: FavouriteData, listId: string): RecordKeys {
  return {
    lists: [listId],
    favourites: findFavouriteKeys(favourites, (favourite) => favourite.listId === listId),
  };
}
