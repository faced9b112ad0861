import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import type { IconName } from '@/design-system/components/Icon';
import { useUserData } from '@/user-data/hooks';

import { ClearSheet } from './ClearSheet';
import { hasRecordsToClear, type ClearTarget } from '../domain/clearTargets';

const ICONS: Record<ClearTarget, IconName> = {
  history: 'time-outline',
  notes: 'create-outline',
  progress: 'school-outline',
};

export function ClearRow({ target }: { target: ClearTarget }): ReactElement {
  const { t } = useTranslation('dataHub');
  const [isConfirming, setIsConfirming] = useState(false);
  const hasRecords = useUserData((data) => hasRecordsToClear(data, target));
  return (
    <>
      <ActionRow
        icon={ICONS[target]}
        tint="red"
        trailingIcon="trash-outline"
        label={t(`clear.${target}.label`)}
        description={hasRecords ? undefined : t('clear.empty')}
        disabled={!hasRecords}
        onPress={() => setIsConfirming(true)}
      />
      <ClearSheet target={target} isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
