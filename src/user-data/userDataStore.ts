import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/platform/AppServices';

import { loadUserData } from './persistence/loadUserData';
import { getStateAfterFailedSave, saveUserData } from './persistence/saveUserData';
import { discardExpiredUndoEntries } from './undo';
import { createEmptyUserData, type UserData } from './userData';

export type UserDataUpdate = (data: UserData, now: number) => UserData;

export interface UserDataState {
  data: UserData;
  /** False for a store that never writes. */
  isPersistent: boolean;
  hasWriteError: boolean;
  isWriteErrorToastHidden: boolean;
  /** A condition found at start-up that the user has not acknowledged. */
  loadWarning: 'unreadable' | 'savingDisabled' | null;
  /** Applies `update` at once and saves the result atomically. Resolves to false if the save fails. */
  updateData: (update: UserDataUpdate) => Promise<boolean>;
  /** Saves each unsaved change. Resolves to false if the save fails. */
  saveChanges: () => Promise<boolean>;
  dismissLoadWarning: () => void;
}

export type UserDataStore = StoreApi<UserDataState>;

/** With `writeData` set to `null`, each save resolves to false. */
function createUserDataStore(
  initialState: Pick<UserDataState, 'data' | 'loadWarning'>,
  writeData: ((data: UserData) => Promise<void>) | null,
): UserDataStore {
  let saveQueue = Promise.resolve(true);

  return createStore<UserDataState>((setState, getState) => {
    async function writeCurrentData(): Promise<boolean> {
      if (!writeData) return false;
      const isSaved = await writeData(getState().data).then(
        () => true,
        () => false,
      );
      const hasWriteError = !isSaved;
      // Each setState runs the selector of each mounted component.
      if (hasWriteError !== getState().hasWriteError) setState({ hasWriteError });
      return isSaved;
    }

    function saveChanges(): Promise<boolean> {
      saveQueue = saveQueue.then(writeCurrentData);
      return saveQueue;
    }

    return {
      ...initialState,
      isPersistent: writeData !== null,
      hasWriteError: false,
      isWriteErrorToastHidden: false,
      saveChanges,
      updateData: (update) => {
        setState({ data: update(getState().data, Date.now()) });
        return saveChanges();
      },
      dismissLoadWarning: () => {
        setState({ loadWarning: null });
        void saveChanges();
      },
    };
  });
}

export async function openUserDataStore(storage: KeyValueStorage): Promise<UserDataStore> {
  const { data, hasUnreadableData, storedState: loadedState } = await loadUserData(storage);
  let storedState = loadedState;

  const store = createUserDataStore(
    {
      data: discardExpiredUndoEntries(data, Date.now()),
      loadWarning: hasUnreadableData ? 'unreadable' : null,
    },
    async (nextData) => {
      if (nextData === storedState.data) return;
      try {
        storedState = await saveUserData(storage, storedState, nextData);
      } catch (error) {
        storedState = getStateAfterFailedSave(storedState);
        throw error;
      }
    },
  );
  if (store.getState().data !== data) void store.getState().saveChanges();
  return store;
}

/** Creates an empty store that never writes, for use when the stored data cannot be loaded. */
export function createUnsavedStore(): UserDataStore {
  return createUserDataStore({ data: createEmptyUserData(), loadWarning: 'savingDisabled' }, null);
}
