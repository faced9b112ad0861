import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { formatLineLabel } from '../domain/formatLineLabel';
import { getLine, LINE_LENGTH } from '../domain/lines';

const HIDDEN_CHARACTER = '＿';

interface MarkRowProps {
  lineNumber: number;
  visibleCount: number;
  onPress: (lineNumber: number) => void;
}

export function MarkRow({ lineNumber, visibleCount, onPress }: MarkRowProps): ReactElement {
  const { t, i18n } = useTranslation('recite');
  const { script } = useTheme();
  const visibleText = getChineseText(getLine(lineNumber), script).slice(0, visibleCount);
  return (
    <Touchable
      aria-label={formatLineLabel(i18n, lineNumber, visibleCount, script)}
      onPress={() => onPress(lineNumber)}
      className="flex-row items-center gap-2 px-4 py-2.5"
    >
      <View className="flex-1">
        <AppText variant="character" className="tracking-[4px]">
          {visibleText.padEnd(LINE_LENGTH, HIDDEN_CHARACTER)}
        </AppText>
      </View>
      <AppText variant="barCaption" color="foregroundSubtle">
        {t('line', { lineNumber })}
      </AppText>
      <Icon name="chevron-forward" size="small" color="foregroundSubtle" />
    </Touchable>
  );
}
