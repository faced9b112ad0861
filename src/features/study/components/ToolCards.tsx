import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSurname } from '@/catalog/surnames';
import { formatRank, getUniqueName } from '@/catalog/surnameText';
import { Columns } from '@/design-system/components/Columns';
import { Overline } from '@/design-system/components/Overline';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useSetting, useUserData } from '@/user-data/hooks';
import { SURNAME_COUNT } from '@/user-data/settings';

import { StudyCard } from './StudyCard';

/** At a text scale of 1. */
const THREE_COLUMN_MIN_WIDTH = 800;

export function ToolCards(): ReactElement {
  const { t, i18n } = useTranslation(['study', 'catalog']);
  const { script, textScale } = useTheme();
  const { width, isLandscape } = useWindowLayout();
  const fitsOneRow = !isLandscape && width / textScale >= THREE_COLUMN_MIN_WIDTH;
  const mySurnameId = useSetting('mySurnameId');
  const nameCount = useUserData((data) => data.shortlist.size);

  const mySurname = mySurnameId === null ? null : getSurname(mySurnameId);
  const statsStatus = mySurname
    ? `${getUniqueName(mySurname, script)} · ${formatRank(i18n, mySurname, script)}`
    : t('catalog:surnameCount', { count: SURNAME_COUNT });

  return (
    <View className="gap-2">
      <Overline title={t('tools')} />
      <Columns columnCount={fitsOneRow ? 3 : 1}>
        <StudyCard activity="handwriting" status={t('anyStrokeOrder')} />
        <StudyCard activity="stats" status={statsStatus} />
        <StudyCard
          activity="naming"
          status={nameCount > 0 ? t('shortlistCount', { count: nameCount }) : t('emptyShortlist')}
          isStatusMuted={nameCount === 0}
        />
      </Columns>
    </View>
  );
}
