import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '@/design-system/toast/Toast';

import { useUpdateUserData } from '../hooks';
import type { Records } from '../records';
import { applyUndo, discardUndoEntry, UNDO_DURATION_MS } from '../undo';

export function UndoToast({ entry }: { entry: Records['undoEntries'] }): ReactElement {
  const { t } = useTranslation('common');
  const updateData = useUpdateUserData();
  const { id, kind, expiresAt } = entry;

  useEffect(() => {
    const remainingMs = Math.min(expiresAt - Date.now(), UNDO_DURATION_MS);
    const timeoutId = setTimeout(
      () => updateData((data) => discardUndoEntry(data, id)),
      remainingMs,
    );
    return () => clearTimeout(timeoutId);
  }, [id, expiresAt, updateData]);

  return (
    <Toast
      message={t(`undo.${kind}`)}
      action={{
        label: t('undo.action'),
        onPress: () => updateData((data, now) => applyUndo(data, id, now)),
      }}
    />
  );
}
