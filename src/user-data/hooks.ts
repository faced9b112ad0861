import { createContext } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/platform/ServicesContext';
import { useRequiredContext } from '@/platform/useRequiredContext';

import type { SettingKey, Settings } from './settings';
import { deleteWithUndo, type RecordKeys, type UndoKind } from './undo';
import { getSetting, setSetting, type UserData } from './userData';
import type { UserDataState, UserDataStore } from './userDataStore';

export const UserDataContext = createContext<UserDataStore | null>(null);

export function useUserDataStore(): UserDataStore {
  return useRequiredContext(UserDataContext, 'UserDataContext');
}

/** `selector` must return a primitive or a stored reference; derive new objects outside it. */
export function useUserData<Selection>(selector: (data: UserData) => Selection): Selection {
  return useStore(useUserDataStore(), (state) => selector(state.data));
}

export function useUpdateUserData(): UserDataState['updateData'] {
  return useUserDataStore().getState().updateData;
}

export function useSetting<Key extends SettingKey>(key: Key): Settings[Key] {
  return useUserData((data) => getSetting(data, key));
}

export function useSetSetting(): <Key extends SettingKey>(key: Key, value: Settings[Key]) => void {
  const updateData = useUpdateUserData();
  return (key, value) => void updateData((data, now) => setSetting(data, key, value, now));
}

/** Returns the `value` and `onChange` props of a control that edits the setting `key`. */
export function useSettingControl<Key extends SettingKey>(
  key: Key,
): { value: Settings[Key]; onChange: (value: Settings[Key]) => void } {
  const saveSetting = useSetSetting();
  return { value: useSetting(key), onChange: (value) => saveSetting(key, value) };
}

/** Returns a function that deletes the selected records and shows the undo toast. */
export function useDeleteWithUndo(): (
  kind: UndoKind,
  selectKeys: (data: UserData) => RecordKeys,
) => void {
  const { createId } = useServices();
  const updateData = useUpdateUserData();
  return (kind, selectKeys) =>
    void updateData((data, now) =>
      deleteWithUndo(data, { id: createId(), kind, keys: selectKeys(data) }, now),
    );
}
