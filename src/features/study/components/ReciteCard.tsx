import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CLASSIC_LINES } from '@/catalog/classicLines';
import { ClassicLineGrid } from '@/catalog/components/ClassicLineGrid';
import { getChineseText } from '@/catalog/localizedText';
import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Tag } from '@/design-system/components/Tag';
import { Touchable } from '@/design-system/components/Touchable';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { SCREEN_PADDING, WIDE_COLUMN_WIDTH } from '@/design-system/tokens/layout';
import { useSetting, useUserData } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

/** The card's share of the content width in a two-column layout. */
const WIDE_LAYOUT_RATIO = 0.55;

export function ReciteCard(): ReactElement {
  const { t } = useTranslation(['study', 'home']);
  const { script } = useReadingPreferences();
  const navigation = useNavigation();
  const { width, isWide } = useWindowLayout();
  const lineNumber = useSetting('reciteLine');
  const markCount = useUserData((data) => data.marks.size);

  const line = CLASSIC_LINES[lineNumber - 1]!;
  const contentWidth = Math.min(WIDE_COLUMN_WIDTH, width - 2 * SCREEN_PADDING);
  const cardWidth = isWide ? contentWidth * WIDE_LAYOUT_RATIO : contentWidth;
  const positionText = t('recite.position', { lineNumber, total: CLASSIC_LINES.length });
  const actionText = [
    t(lineNumber === 1 ? 'recite.start' : 'recite.resume'),
    markCount > 0 && t('recite.markCount', { count: markCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={`${t('home:shortcut.recite')}, ${positionText}`}
      accessibilityHint={`${getChineseText(line, script)}. ${actionText}`}
      onPress={() => navigation.navigate('Recite')}
      className="justify-between gap-3 rounded-lg bg-feature"
      style={{ width: cardWidth, padding: SCREEN_PADDING }}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="overline" color="onFeatureAccent">
          {t('home:shortcut.recite')}
        </AppText>
        <Tag label={positionText} color="onFeatureMuted" outlineColor="featureOutline" />
      </View>
      <ClassicLineGrid line={line} width={cardWidth - 2 * SCREEN_PADDING} variant="feature" />
      <View className="flex-row items-center gap-3 border-t border-featureOutline pt-3">
        <AppText variant="label" color="onFeatureMuted" className="flex-1">
          {actionText}
        </AppText>
        <Icon name="arrow-forward" size="small" color="onFeatureMuted" />
      </View>
    </Touchable>
  );
}
