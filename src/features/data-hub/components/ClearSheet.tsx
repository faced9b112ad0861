import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/design-system/components/ConfirmSheet';
import type { SheetVisibilityProps } from '@/design-system/components/Sheet';
import { useDeleteWithUndo } from '@/user-data/hooks';
import { UNDO_DURATION_MS } from '@/user-data/undo';

import { selectKeysToClear, type ClearTarget } from '../domain/clearTargets';
import { useCloudSync } from '../sync/CloudSyncContext';

interface ClearSheetProps extends SheetVisibilityProps {
  target: ClearTarget;
}

export function ClearSheet({ target, ...visibilityProps }: ClearSheetProps): ReactElement {
  const { t } = useTranslation('dataHub');
  const { isEnabled: isSyncEnabled } = useCloudSync();
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <ConfirmSheet
      title={t(`clear.${target}.question`)}
      message={t(isSyncEnabled ? 'clear.syncedMessage' : 'clear.message', {
        effect: t(`clear.${target}.effect`),
        seconds: UNDO_DURATION_MS / 1000,
      })}
      confirmLabel={t('clear.confirm')}
      onConfirm={() => deleteWithUndo(target, (data) => selectKeysToClear(data, target))}
      {...visibilityProps}
    />
  );
}
