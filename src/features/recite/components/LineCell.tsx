import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { PracticeGrid } from '@/design-system/components/PracticeGrid';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { scaleTextVariant } from '@/design-system/tokens/typography';

interface LineCellProps {
  character: string;
  reading: string | undefined;
  isCurrent: boolean;
  isHidden: boolean;
}

/** A hidden cell is an empty practice grid of the same height, so revealing it moves nothing. */
export function LineCell({ character, reading, isCurrent, isHidden }: LineCellProps): ReactElement {
  const { textScale } = useTheme();
  const isCompact = useIsCompact();
  const characterVariant = isCompact ? 'character' : 'characterLarge';
  const readingVariant = isCompact ? 'tabLabel' : 'barCaption';
  const characterMetrics = scaleTextVariant(characterVariant, textScale);
  const readingHeight = reading ? scaleTextVariant(readingVariant, textScale).lineHeight : 0;

  return (
    <View
      className="flex-1 items-center justify-center"
      style={{ height: readingHeight + characterMetrics.lineHeight }}
    >
      {isHidden ? (
        <PracticeGrid size={characterMetrics.fontSize + 4} />
      ) : (
        <>
          {reading !== undefined && (
            <AppText
              variant={readingVariant}
              color={isCurrent ? 'accent' : 'foregroundSubtle'}
              className="-mx-2 self-stretch text-center"
            >
              {reading}
            </AppText>
          )}
          <AppText
            variant={characterVariant}
            face={isCurrent ? 'serifBold' : 'serif'}
            color={isCurrent ? 'accent' : 'foreground'}
          >
            {character}
          </AppText>
        </>
      )}
    </View>
  );
}
