import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { StateMessage } from '@/design-system/components/StateMessage';
import type { Point } from '@/design-system/drawing/geometry';

import { CandidateRow } from './CandidateRow';
import { findSurnamesWithCharacter } from '../domain/findSurnamesWithCharacter';
import type { RecognizerModel } from '../domain/model';
import { recognizeCharacter } from '../domain/recognizeCharacter';

interface CandidateListProps {
  model: RecognizerModel;
  strokes: readonly (readonly Point[])[];
}

export function CandidateList({ model, strokes }: CandidateListProps): ReactElement {
  const { t } = useTranslation('handwriting');
  const rows = useMemo(
    () =>
      recognizeCharacter(model, strokes).map((candidate) => ({
        candidate,
        surnames: findSurnamesWithCharacter(candidate.character),
      })),
    [model, strokes],
  );

  if (rows.length === 0)
    return <StateMessage title={t('emptyTitle')} message={t('emptyMessage')} />;
  return (
    <View className="-my-2 grow justify-center">
      {rows.map((row, index) => (
        <CandidateRow key={index} {...row} isBest={index === 0} />
      ))}
      {rows.some(({ surnames }) => surnames.length === 0) && (
        <AppText variant="caption" color="foregroundSubtle" className="pt-1">
          {t('footnote')}
        </AppText>
      )}
    </View>
  );
}
