import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { PracticeGrid } from '@/design-system/components/PracticeGrid';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { scaleTextVariant } from '@/design-system/tokens/typography';

// A className would add a NativeWind wrapper component to each reading.
const styles = StyleSheet.create({
  reading: { alignSelf: 'stretch', marginHorizontal: -8, textAlign: 'center' },
});

interface LineCellProps {
  character: string;
  reading: string | undefined;
  isCurrent: boolean;
  isHidden: boolean;
}

/** A hidden cell is an empty practice grid of the same height, so revealing it moves nothing. */
export function LineCell({ character, reading, isCurrent, isHidden }: LineCellProps): ReactElement {
  const { textScale } = useTheme();
  const { fontSize, lineHeight } = scaleTextVariant('characterLarge', textScale);
  const readingHeight = reading ? scaleTextVariant('barCaption', textScale).lineHeight : 0;
  const height = readingHeight + lineHeight;

  if (isHidden) {
    return (
      <View className="flex-1 items-center justify-end pb-1" style={{ height }}>
        <PracticeGrid size={fontSize + 4} />
      </View>
    );
  }

  return (
    <View className="flex-1 items-center" style={{ height }}>
      {reading !== undefined && (
        <AppText
          variant="barCaption"
          color={isCurrent ? 'accent' : 'foregroundSubtle'}
          style={styles.reading}
        >
          {reading}
        </AppText>
      )}
      <AppText
        variant="characterLarge"
        face={isCurrent ? 'serifBold' : 'serif'}
        color={isCurrent ? 'accent' : 'foreground'}
      >
        {character}
      </AppText>
    </View>
  );
}
