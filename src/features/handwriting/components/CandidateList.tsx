import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import type { Point } from '@/design-system/drawing/geometry';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';

import { CandidateRow } from './CandidateRow';
import type { RecognizerModel } from '../domain/model';
import { recognizeCharacter } from '../domain/recognizeCharacter';
import { findSurnamesWithCharacter } from '../domain/surnameLookup';

interface CandidateListProps {
  model: RecognizerModel;
  strokes: readonly (readonly Point[])[];
}

/** Each render runs the recogniser, so `memo` limits rendering to a change of `strokes`. */
export const CandidateList = memo(function CandidateList({
  model,
  strokes,
}: CandidateListProps): ReactElement {
  const { t } = useTranslation('handwriting');
  const candidates = recognizeCharacter(model, strokes);
  const bestCharacter = candidates[0]?.character;
  useAnnouncement(bestCharacter ? t('bestMatch', { character: bestCharacter }) : null);

  return (
    <View className="-my-3 grow">
      {candidates.map((candidate, index) => (
        <CandidateRow key={index} candidate={candidate} isBest={index === 0} />
      ))}
      {candidates.some(({ character }) => findSurnamesWithCharacter(character).length === 0) && (
        <AppText variant="caption" color="foregroundSubtle">
          {t('footnote')}
        </AppText>
      )}
    </View>
  );
});
