import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Glyph } from '@/catalog/components/Glyph';
import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { PracticeGrid } from '@/design-system/components/PracticeGrid';
import { ScrollContent } from '@/design-system/components/ScrollContent';

import type { PhaseProps } from './phaseProps';

const CELL_SIZES = { single: 180, compound: 120 };

interface TracerResultProps extends Pick<PhaseProps, 'state' | 'dispatch'> {
  characters: readonly string[];
}

export function TracerResult({
  characters,
  state: { outcomes },
  dispatch,
}: TracerResultProps): ReactElement {
  const { t } = useTranslation(['tracer', 'common']);
  const navigation = useNavigation();
  const cellSize = CELL_SIZES[characters.length > 1 ? 'compound' : 'single'];
  const correctCount = outcomes.filter((outcome) => outcome === 'firstAttempt').length;
  const skippedCount = outcomes.filter((outcome) => outcome === 'skipped').length;

  return (
    <ScrollContent>
      <View className="items-center gap-1 rounded-lg bg-feature px-4 py-8">
        <View className="flex-row gap-2 pb-4">
          {characters.map((character, index) => (
            <PracticeGrid key={index} size={cellSize} variant="feature">
              <Glyph character={character} size={cellSize} color="onFeature" />
            </PracticeGrid>
          ))}
        </View>
        <AppText role="heading" variant="title" color="onFeature" className="text-center">
          {t(skippedCount > 0 ? 'resultSkippedTitle' : 'resultTitle', {
            name: characters.join(''),
          })}
        </AppText>
        <AppText color="onFeatureAccent" className="text-center">
          {t('firstAttempt', { correctCount, strokeCount: outcomes.length })}
        </AppText>
        {skippedCount > 0 && (
          <AppText color="onFeatureMuted">{t('skipped', { count: skippedCount })}</AppText>
        )}
      </View>
      <View className="gap-2">
        <Button
          label={t('retryWithoutOutline')}
          onPress={() => dispatch({ type: 'restart', showOutline: false })}
        />
        <Button
          variant="secondary"
          label={t('retryWithOutline')}
          onPress={() => dispatch({ type: 'restart', showOutline: true })}
        />
        <Button variant="text" label={t('common:done')} onPress={() => navigation.goBack()} />
      </View>
    </ScrollContent>
  );
}
