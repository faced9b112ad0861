import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getNameReading } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import { READING_COLUMN_WIDTH } from '@/design-system/tokens/layout';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import type { TracerProps } from './phaseProps';
import { TracedCharacter } from './TracedCharacter';
import { getTracedName } from '../domain/tracerState';

// The largest shares of the column's width and the window's height that the name takes.
const MAX_WIDTH_RATIO = 0.74;
const MAX_HEIGHT_RATIO = 0.27;

interface TracerResultProps extends TracerProps {
  surname: Surname;
}

export function TracerResult({ surname, state, dispatch }: TracerResultProps): ReactElement {
  const { t } = useTranslation(['tracer', 'common']);
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const reading = getNameReading(surname, useReadingPreferences());
  const { characters } = state;
  const maxNameWidth = Math.min(width, READING_COLUMN_WIDTH) * MAX_WIDTH_RATIO;
  const cellSize = Math.floor(
    Math.min(maxNameWidth / characters.length, height * MAX_HEIGHT_RATIO),
  );
  const outcomes = characters.flatMap((progress) => progress.outcomes);
  const correctCount = outcomes.filter((outcome) => outcome === 'firstAttempt').length;
  const title = outcomes.includes('skipped')
    ? t('resultSkippedTitle')
    : t('resultTitle', { name: getTracedName(state) });
  const score = t('firstAttempt', { correctCount, strokeCount: outcomes.length });
  useAnnouncement(score);

  return (
    <ScrollContent>
      <View className="grow justify-center gap-4">
        <View className="items-center gap-1 rounded-lg bg-feature px-4 py-6">
          {reading && (
            <AppText variant="barTitle" color="onFeatureMuted">
              {reading}
            </AppText>
          )}
          <View className="flex-row gap-2 pb-3 pt-1">
            {characters.map((progress, index) => (
              <TracedCharacter key={index} progress={progress} size={cellSize} />
            ))}
          </View>
          <AppText role="heading" variant="title" color="onFeature" className="text-center">
            {title}
          </AppText>
          <AppText color="onFeatureMuted" className="text-center">
            {score}
          </AppText>
          {correctCount < outcomes.length && (
            <AppText color="onFeatureAccent" className="text-center">
              {t('practiceHint')}
            </AppText>
          )}
        </View>
        <View className="w-full max-w-sm gap-2 self-center">
          <Button
            label={t('retryWithoutOutline')}
            onPress={() => dispatch({ type: 'restartTracing', showOutline: false })}
          />
          <Button
            variant="secondary"
            label={t('retryWithOutline')}
            onPress={() => dispatch({ type: 'restartTracing', showOutline: true })}
          />
          <Button variant="text" label={t('common:done')} onPress={() => navigation.goBack()} />
        </View>
      </View>
    </ScrollContent>
  );
}
