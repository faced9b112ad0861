import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameGrid } from '@/catalog/components/SurnameGrid';
import { getCharacters, getNameReading, getUniqueName } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { MySurnameButton } from './MySurnameButton';
import { ParagraphView } from './ParagraphView';
import { createTitleText } from '../domain/paragraphs';

const GRID_WIDTH_RATIOS = { beside: 0.39, stacked: 0.5 };
const MAX_GRID_SIZE = 220;

interface SurnameSummaryProps {
  surname: Surname;
  isInSidebar: boolean;
}

export function SurnameSummary({ surname, isInSidebar }: SurnameSummaryProps): ReactElement {
  const { t } = useTranslation(['detail', 'catalog', 'common']);
  const preferences = useReadingPreferences();
  const { mode, script, showGlosses, phoneticSystem } = preferences;
  const { width, isWide } = useWindowLayout();
  const isStacked = useIsCompact() || isInSidebar || (surname.isCompound && !isWide);
  const gridSize = Math.min(
    width * GRID_WIDTH_RATIOS[isStacked ? 'stacked' : 'beside'],
    MAX_GRID_SIZE,
  );

  const otherScript = script === 'simplified' ? 'traditional' : 'simplified';
  const hasOtherForm =
    surname.hanzi !== surname.traditional || (surname.hasHomograph && script === 'simplified');
  const alternateReadings =
    phoneticSystem === 'zhuyin' ? surname.alternateZhuyinReadings : surname.alternateReadings;
  const caption = [
    hasOtherForm && `${t(`catalog:script.${otherScript}`)} ${getCharacters(surname, otherScript)}`,
    phoneticSystem === 'pinyin' && mode !== 'en' && surname.zhuyin,
    phoneticSystem === 'zhuyin' && surname.pinyin,
    phoneticSystem &&
      alternateReadings.length > 0 &&
      t('alsoRead', { readings: alternateReadings.join(t('common:listSeparator')) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View className={clsx('items-center', isStacked ? 'gap-2' : 'flex-row gap-4')}>
      <SurnameGrid surname={surname} size={gridSize} variant="accent" />
      <View className={clsx('gap-0.5', isStacked ? 'items-center' : 'flex-1 items-start')}>
        <ParagraphView
          text={createTitleText(surname)}
          className={clsx('max-w-full gap-0.5', isStacked && 'items-center')}
        >
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {getNameReading(surname, preferences) ?? getUniqueName(surname, script)}
          </AppText>
          {showGlosses && surname.englishMeaning !== null && (
            <AppText
              variant="label"
              color="foregroundMuted"
              className={clsx(isStacked && 'text-center')}
            >
              {surname.englishMeaning}
            </AppText>
          )}
          {caption !== '' && (
            <AppText
              variant="label"
              color="foregroundSubtle"
              className={clsx(isStacked && 'text-center')}
            >
              {caption}
            </AppText>
          )}
        </ParagraphView>
        <MySurnameButton surname={surname} />
      </View>
    </View>
  );
}
