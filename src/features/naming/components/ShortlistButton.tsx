import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system/components/IconButton';
import { useServices } from '@/platform/ServicesContext';
import { useDeleteWithUndo, useUpdateUserData, useUserData } from '@/user-data/hooks';
import { getRecordKey } from '@/user-data/records';
import { putRecords } from '@/user-data/userData';

interface ShortlistButtonProps {
  surnameId: number;
  /** In simplified characters. */
  givenName: string;
  /** As displayed, for the accessibility label. */
  fullName: string;
}

export function ShortlistButton({
  surnameId,
  givenName,
  fullName,
}: ShortlistButtonProps): ReactElement {
  const { t } = useTranslation('naming');
  const { playHaptic } = useServices();
  const updateData = useUpdateUserData();
  const deleteWithUndo = useDeleteWithUndo();
  const recordKey = getRecordKey('shortlist', { surnameId, givenName, addedAt: 0, updatedAt: 0 });
  const isShortlisted = useUserData((data) => data.shortlist.has(recordKey));

  function addName(): void {
    playHaptic('selection');
    void updateData((data, now) =>
      putRecords(data, 'shortlist', [{ surnameId, givenName, addedAt: now }], now),
    );
  }

  function removeName(): void {
    deleteWithUndo('shortlist', () => ({ shortlist: [recordKey] }));
  }

  return (
    <IconButton
      variant="plain"
      icon={isShortlisted ? 'bookmark' : 'bookmark-outline'}
      color={isShortlisted ? 'accent' : 'foregroundMuted'}
      label={t(isShortlisted ? 'shortlist.remove' : 'shortlist.add', { name: fullName })}
      onPress={isShortlisted ? removeName : addName}
    />
  );
}
