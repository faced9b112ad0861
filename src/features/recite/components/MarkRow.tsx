import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { formatLineLabel } from '../domain/formatLineLabel';
import { formatMaskedLine, getLine } from '../domain/lines';

interface MarkRowProps {
  lineNumber: number;
  visibleCount: number;
  onPress: (lineNumber: number) => void;
}

export const MarkRow = memo(function MarkRow({
  lineNumber,
  visibleCount,
  onPress,
}: MarkRowProps): ReactElement {
  const { t, i18n } = useTranslation('recite');
  const { script, phoneticSystem } = useReadingPreferences();
  const readings = phoneticSystem ? getLine(lineNumber)[phoneticSystem].slice(0, visibleCount) : [];
  return (
    <Touchable
      aria-label={formatLineLabel(i18n, lineNumber, visibleCount, script)}
      onPress={() => onPress(lineNumber)}
      className="flex-row items-center gap-2 px-4 py-2.5"
    >
      <View className="flex-1">
        <AppText variant="character" className="tracking-[4px]">
          {formatMaskedLine(lineNumber, visibleCount, script)}
        </AppText>
        {readings.length > 0 && (
          <AppText variant="barCaption" color="foregroundSubtle">
            {readings.join(' ')}
          </AppText>
        )}
      </View>
      <AppText variant="barCaption" color="foregroundSubtle">
        {t('line', { lineNumber })}
      </AppText>
      <Icon name="chevron-forward" size="small" color="foregroundSubtle" />
    </Touchable>
  );
});
