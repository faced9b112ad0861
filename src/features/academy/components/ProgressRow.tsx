import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameRow } from '@/catalog/components/SurnameRow';
import { getSurname } from '@/catalog/surnames';
import { getUniqueName } from '@/catalog/surnameText';
import { AppText } from '@/design-system/components/AppText';
import { IconButton } from '@/design-system/components/IconButton';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { countDaysBetween, formatLocalDate } from '@/platform/localDate';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { isDue, type Progress } from '@/user-data/progress';

import { useMasteredToggle } from '../hooks/useMasteredToggle';

interface ProgressRowProps {
  progress: Progress;
  now: number;
}

export const ProgressRow = memo(function ProgressRow({
  progress,
  now,
}: ProgressRowProps): ReactElement {
  const { t } = useTranslation('academy');
  const { script } = useTheme();
  const openDetail = useOpenDetail();
  const surname = getSurname(progress.surnameId);
  const { isMastered, onToggle } = useMasteredToggle(surname.id);

  function formatNextReview(): string | null {
    if (isMastered || progress.review === null) return null;
    if (isDue(progress, now)) return t('progress.dueNow');
    const dayCount = countDaysBetween(formatLocalDate(now), formatLocalDate(progress.review.dueAt));
    return dayCount === 0 ? t('progress.dueToday') : t('progress.dueInDays', { count: dayCount });
  }

  const status = [t(`state.${progress.state}`), formatNextReview()].filter(Boolean).join(' · ');
  const toggleLabel = t(isMastered ? 'flashcard.unmarkMastered' : 'flashcard.markMastered');
  return (
    <View className="flex-row items-center gap-2 pb-2">
      <View className="flex-1">
        <SurnameRow
          surname={surname}
          isFirst
          isLast
          accessibilityHint={status}
          onPress={openDetail}
        >
          <AppText variant="label" color={isMastered ? 'gold' : 'foregroundMuted'}>
            {status}
          </AppText>
        </SurnameRow>
      </View>
      <IconButton
        icon={isMastered ? 'ribbon' : 'ribbon-outline'}
        color={isMastered ? 'gold' : 'foregroundSubtle'}
        label={`${toggleLabel}, ${getUniqueName(surname, script)}`}
        onPress={onToggle}
      />
    </View>
  );
});
