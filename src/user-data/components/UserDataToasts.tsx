import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Toast } from '@/design-system/toast/Toast';

import { useUserData, useUserDataStore } from '../hooks';
import { UndoToast } from './UndoToast';

export function UserDataToasts(): ReactElement {
  const { t } = useTranslation('common');
  const store = useUserDataStore();
  const isWriteErrorVisible = useStore(
    store,
    (state) => state.hasWriteError && !state.isWriteErrorToastHidden,
  );
  const loadWarning = useStore(store, (state) => state.loadWarning);
  const undoEntries = useUserData((data) => data.undoEntries);
  const { saveChanges, dismissLoadWarning } = store.getState();

  return (
    <>
      {loadWarning && (
        <Toast
          message={t(`storage.${loadWarning}`)}
          action={{ label: t('storage.acknowledge'), onPress: dismissLoadWarning }}
        />
      )}
      {isWriteErrorVisible && (
        <Toast
          message={t('storage.writeFailed')}
          action={{ label: t('retry'), onPress: saveChanges }}
        />
      )}
      {Array.from(undoEntries.values(), (entry) => (
        <UndoToast key={entry.id} entry={entry} />
      ))}
    </>
  );
}
