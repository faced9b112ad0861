import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRank, getNameReading, getSurnameLabel } from '@/catalog/surnameText';
import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { SurnameChips } from './SurnameChips';
import type { Candidate } from '../domain/recognizeCharacter';
import { findSurnameReading, findSurnamesWithCharacter } from '../domain/surnameLookup';

const ROW_CLASS_NAME = 'grow flex-row items-center gap-3 py-1';

interface CandidateRowProps {
  candidate: Candidate;
  isBest: boolean;
}

export function CandidateRow({ candidate, isBest }: CandidateRowProps): ReactElement {
  const { t, i18n } = useTranslation('handwriting');
  const preferences = useReadingPreferences();
  const { script, phoneticSystem } = preferences;
  const openDetail = useOpenDetail();
  const { isTablet } = useWindowLayout();
  const { character } = candidate;
  const surnames = findSurnamesWithCharacter(character);
  const surname = surnames.find(({ isCompound }) => !isCompound);
  const otherSurnames = surnames.filter((other) => other !== surname);
  const rank = surname && formatRank(i18n, surname, script);
  const surnameColor = isBest ? 'accent' : 'foreground';
  const characterText = (
    <AppText
      variant={isTablet ? 'characterLarge' : 'character'}
      face="system"
      color={surnames.length > 0 ? surnameColor : 'foregroundSubtle'}
    >
      {character}
    </AppText>
  );

  return (
    <View className={clsx('grow border-outline', !isBest && 'border-t')}>
      {surname ? (
        <Touchable
          aria-label={getSurnameLabel(surname, script)}
          accessibilityHint={rank}
          onPress={() => openDetail(surname)}
          className={ROW_CLASS_NAME}
        >
          {characterText}
          <AppText variant="bodyStrong">{getNameReading(surname, preferences)}</AppText>
          <AppText variant="barCaption" color="foregroundSubtle" className="flex-1 text-right">
            {rank}
          </AppText>
          <Icon name="chevron-forward" size="small" />
        </Touchable>
      ) : (
        <View accessible className={clsx(ROW_CLASS_NAME, 'pr-7')}>
          {characterText}
          <AppText color="foregroundSubtle">
            {phoneticSystem && (findSurnameReading(character) ?? candidate.reading)[phoneticSystem]}
          </AppText>
          <AppText variant="barCaption" color="foregroundSubtle" className="flex-1 text-right">
            {t(surnames.length > 0 ? 'inCompound' : 'notSurname')}
          </AppText>
        </View>
      )}
      {otherSurnames.length > 0 && <SurnameChips key={character} surnames={otherSurnames} />}
    </View>
  );
}
