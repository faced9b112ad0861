import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText } from '@/design-system/components/AppText';
import { useTheme } from '@/design-system/theme/ThemeContext';

const RING_SIZE = 132;
const STROKE_WIDTH = 6;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ScoreRing({ score, total }: { score: number; total: number }): ReactElement {
  const { t } = useTranslation('academy');
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.score', { score, total })}
      className="items-center justify-center"
      style={{ width: RING_SIZE, height: RING_SIZE }}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.featureOutline} />
        {score > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.onFeatureAccent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / total, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="display" color="onFeature">
        {score}
        <AppText variant="barCaption" color="onFeatureMuted">{` / ${total}`}</AppText>
      </AppText>
    </View>
  );
}
