import type { ReactElement } from 'react';

import { compareByPopulation } from '@/catalog/compareByPopulation';
import { getCharacters } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';

/** `surnameCount` is enough to overflow `lineCount` lines. */
const PREVIEW_SIZES = {
  narrow: { variant: 'heading', lineCount: 1, surnameCount: 30 },
  wide: { variant: 'character', lineCount: 5, surnameCount: 140 },
} as const;

/** An ASCII space would split the preview into a font run, and so a component, for each surname. */
const IDEOGRAPHIC_SPACE = '　';

interface ScopePreviewProps {
  surnames: readonly Surname[];
  /** Orders `surnames` by population. */
  isRanked: boolean;
}

export function ScopePreview({ surnames, isRanked }: ScopePreviewProps): ReactElement {
  const { script } = useTheme();
  const { isWide } = useWindowLayout();
  const { variant, lineCount, surnameCount } = PREVIEW_SIZES[isWide ? 'wide' : 'narrow'];
  const orderedSurnames = isRanked ? [...surnames].sort(compareByPopulation) : surnames;
  return (
    <AppText variant={variant} face="serif" color="onFeatureMuted" numberOfLines={lineCount}>
      {orderedSurnames
        .slice(0, surnameCount)
        .map((surname) => getCharacters(surname, script))
        .join(IDEOGRAPHIC_SPACE)}
    </AppText>
  );
}
