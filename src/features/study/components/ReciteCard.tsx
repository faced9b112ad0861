import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CLASSIC_LINES } from '@/catalog/classicLines';
import { ClassicLineGrid } from '@/catalog/components/ClassicLineGrid';
import { getChineseText } from '@/catalog/localizedText';
import { FeatureCard } from '@/design-system/components/FeatureCard';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { SCREEN_PADDING, WIDE_COLUMN_WIDTH } from '@/design-system/tokens/layout';
import { useSetting, useUserData } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

/** The card's share of the content width in a two-column layout. */
const WIDE_LAYOUT_RATIO = 0.62;

export function ReciteCard(): ReactElement {
  const { t } = useTranslation(['study', 'home']);
  const { script } = useReadingPreferences();
  const navigation = useNavigation();
  const { width, isWide, isLandscape } = useWindowLayout();
  const lineNumber = useSetting('reciteLine');
  const markCount = useUserData((data) => data.marks.size);

  const line = CLASSIC_LINES[lineNumber - 1]!;
  const nextLine = CLASSIC_LINES[lineNumber];
  const contentWidth = Math.min(WIDE_COLUMN_WIDTH, width - 2 * SCREEN_PADDING);
  const cardWidth = isLandscape ? contentWidth * WIDE_LAYOUT_RATIO : contentWidth;
  const lineWidth = cardWidth - 2 * SCREEN_PADDING;
  const positionText = t('recite.position', { lineNumber, total: CLASSIC_LINES.length });
  const actionText = [
    t(lineNumber === 1 ? 'recite.start' : 'recite.resume'),
    markCount > 0 && t('recite.markCount', { count: markCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <FeatureCard
      title={t('home:shortcut.recite')}
      tagLabel={positionText}
      footerText={actionText}
      aria-label={`${t('home:shortcut.recite')}, ${positionText}`}
      accessibilityHint={`${getChineseText(line, script)}. ${actionText}`}
      onPress={() => navigation.navigate('Recite')}
      style={{ width: cardWidth, padding: SCREEN_PADDING }}
    >
      <ClassicLineGrid line={line} width={lineWidth} variant="feature" />
      {isWide && nextLine && (
        <ClassicLineGrid line={nextLine} width={lineWidth} variant="feature" />
      )}
    </FeatureCard>
  );
}
