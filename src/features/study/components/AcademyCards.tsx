import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDueCardCount } from '@/catalog/useStudySurnames';
import { Columns } from '@/design-system/components/Columns';
import { Icon } from '@/design-system/components/Icon';
import { TouchableCard } from '@/design-system/components/TouchableCard';
import { ProgressSummary } from '@/user-data/components/ProgressSummary';
import { useUserData } from '@/user-data/hooks';
import { countKnownSurnames } from '@/user-data/progress';
import { SURNAME_COUNT } from '@/user-data/settings';

import { StudyCard } from './StudyCard';

export function AcademyCards({ columnCount }: { columnCount: number }): ReactElement {
  const { t } = useTranslation(['study', 'academy']);
  const navigation = useNavigation();
  const dueCount = useDueCardCount();
  const knownCount = useUserData((data) => countKnownSurnames(data.progress));

  return (
    <Columns columnCount={columnCount}>
      <StudyCard
        activity="academy"
        status={dueCount > 0 ? t('academy:dueCount', { count: dueCount }) : t('noCardsDue')}
        isStatusMuted={dueCount === 0}
      />
      <TouchableCard
        aria-label={t('progressLabel', { knownCount, total: SURNAME_COUNT })}
        onPress={() => navigation.navigate('Progress')}
        className="grow flex-row items-center gap-3 px-4 pb-4 pt-2.5"
      >
        <ProgressSummary />
        <Icon name="chevron-forward" size="small" color="foregroundSubtle" />
      </TouchableCard>
    </Columns>
  );
}
