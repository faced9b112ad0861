import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClassicLineGrid } from '@/catalog/components/ClassicLineGrid';
import { getChineseText } from '@/catalog/localizedText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { SCREEN_PADDING } from '@/design-system/tokens/layout';

import { locateInClassic } from '../domain/locateInClassic';

const MAX_LINE_WIDTH = 530;
/** Keeps the line inside one pane of a `SplitView`. */
const LANDSCAPE_WIDTH_RATIO = 0.45;

interface ChainPromptProps {
  surname: Surname;
  isAnswered: boolean;
}

/** The previous line, then the surname's own line, in which it is blank until answered. */
export function ChainPrompt({ surname, isAnswered }: ChainPromptProps): ReactElement {
  const { t } = useTranslation('academy');
  const { script } = useTheme();
  const { width, isLandscape } = useWindowLayout();
  const availableWidth = isLandscape ? width * LANDSCAPE_WIDTH_RATIO : width - 2 * SCREEN_PADDING;
  const { line, previousLine, characterIndexes } = locateInClassic(surname);
  const blankIndexes = isAnswered ? [] : characterIndexes;
  const caption = t('prompt.line', { lineNumber: line.lineNumber });
  const previousText = previousLine && getChineseText(previousLine, script);
  const spokenCells = [...getChineseText(line, script)].map((character, index) =>
    blankIndexes.includes(index) ? t('prompt.blank') : character,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[previousText, caption, spokenCells.join(' ')].filter(Boolean).join(', ')}
      className="items-center gap-2"
    >
      {previousText !== undefined && (
        <AppText variant="character" color="foregroundSubtle" className="tracking-[8px]">
          {previousText}
        </AppText>
      )}
      <ClassicLineGrid
        line={line}
        width={Math.min(MAX_LINE_WIDTH, availableWidth)}
        accentIndexes={characterIndexes}
        blankIndexes={blankIndexes}
      />
      <AppText variant="overline" color="foregroundSubtle">
        {caption}
      </AppText>
    </View>
  );
}
