import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SurnameRow } from '@/catalog/components/SurnameRow';
import { getSurname } from '@/catalog/surnames';
import { AppText } from '@/design-system/components/AppText';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { formatTime } from '../domain/formatTime';
import type { HistoryEntry } from '../domain/groupReadsByDay';

interface HistoryEntryRowProps extends HistoryEntry {
  isFirst: boolean;
  isLast: boolean;
}

export const HistoryEntryRow = memo(function HistoryEntryRow({
  surnameId,
  lastReadAt,
  readCount,
  isFirst,
  isLast,
}: HistoryEntryRowProps): ReactElement {
  const { t } = useTranslation('dataHub');
  const { uiLanguage } = useReadingPreferences();
  const openDetail = useOpenDetail();
  const time = formatTime(lastReadAt, uiLanguage);
  const description =
    readCount === 1 ? time : `${time} · ${t('history.readCount', { count: readCount })}`;
  return (
    <SurnameRow
      surname={getSurname(surnameId)}
      isFirst={isFirst}
      isLast={isLast}
      accessibilityHint={description}
      onPress={openDetail}
    >
      <AppText variant="label" color="foregroundMuted">
        {description}
      </AppText>
    </SurnameRow>
  );
});
