import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRank, getNameReading, getSurnameLabel, getUniqueName } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Chip } from '@/design-system/components/Chip';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import type { Candidate } from '../domain/recognizeCharacter';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 py-1.5';

interface CandidateRowProps {
  candidate: Candidate;
  /** The surnames that contain the candidate, one-character surnames first. */
  surnames: readonly Surname[];
  isBest: boolean;
}

export function CandidateRow({ candidate, surnames, isBest }: CandidateRowProps): ReactElement {
  const { t, i18n } = useTranslation('handwriting');
  const preferences = useReadingPreferences();
  const { script, phoneticSystem } = preferences;
  const openDetail = useOpenDetail();
  const surname = surnames.find(({ isCompound }) => !isCompound);

  return (
    <View className={clsx('border-outline', !isBest && 'border-t')}>
      {surname ? (
        <Touchable
          aria-label={getSurnameLabel(surname, script)}
          onPress={() => openDetail(surname)}
          className={ROW_CLASS_NAME}
        >
          <AppText variant="character" face="system" color={isBest ? 'accent' : 'foreground'}>
            {candidate.character}
          </AppText>
          <AppText variant="bodyStrong">{getNameReading(surname, preferences)}</AppText>
          <AppText variant="caption" color="foregroundSubtle" className="flex-1 text-right">
            {formatRank(i18n, surname, script)}
          </AppText>
          <Icon name="chevron-forward" size="small" />
        </Touchable>
      ) : (
        <View accessible className={clsx(ROW_CLASS_NAME, 'pr-7')}>
          <AppText variant="character" face="system" color="foregroundSubtle">
            {candidate.character}
          </AppText>
          <AppText color="foregroundSubtle">
            {phoneticSystem === 'pinyin' && candidate.pinyin}
          </AppText>
          <AppText variant="caption" color="foregroundSubtle" className="flex-1 text-right">
            {t(surnames.length > 0 ? 'partOf' : 'notSurname')}
          </AppText>
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2 pl-9">
        {surnames
          .filter((other) => other !== surname)
          .map((other) => (
            <Chip
              key={other.id}
              label={getUniqueName(other, script)}
              aria-label={getSurnameLabel(other, script)}
              face="serif"
              onPress={() => openDetail(other)}
            />
          ))}
      </View>
    </View>
  );
}
