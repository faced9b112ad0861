import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useTheme } from '@/design-system/theme/ThemeContext';

import type { ReciteController } from '../createReciteController';
import { LineText } from './LineText';
import { MarkButton } from './MarkButton';
import { formatLineLabel } from '../domain/formatLineLabel';
import { countVisibleCharacters, getLine, LINE_LENGTH } from '../domain/lines';
import { isInRange } from '../domain/sequence';

interface LineRowProps {
  lineNumber: number;
  controller: ReciteController;
  onShowOptions: (lineNumber: number) => void;
}

/** Each row selects its own state, so that a line change re-renders only the two affected rows. */
export const LineRow = memo(function LineRow({
  lineNumber,
  controller: { store, playFromLine, revealLine },
  onShowOptions,
}: LineRowProps): ReactElement {
  const { t, i18n } = useTranslation('recite');
  const { script } = useTheme();
  const isCurrent = useStore(store, (state) => state.lineNumber === lineNumber);
  const isLooped = useStore(store, ({ range }) => isInRange(lineNumber, range));
  // A new visibility changes each row, so the control that sets it renders first.
  const visibility = useDeferredValue(useStore(store, (state) => state.visibility));
  const visibleCount = useStore(store, ({ revealedLineNumbers }) =>
    countVisibleCharacters(lineNumber, { visibility, revealedLineNumbers }),
  );
  const isHidden = visibleCount < LINE_LENGTH;

  return (
    <View className="flex-row">
      {isCurrent ? (
        // The highlight also covers the separator of the preceding row.
        <View className="absolute inset-x-0 -top-px bottom-0 rounded-md bg-accentSoft" />
      ) : (
        <View className="absolute inset-x-3 bottom-0 h-px bg-outline" />
      )}
      {isLooped && <View className="absolute inset-y-0 -left-2 w-[3px] bg-accent" />}
      <Touchable
        aria-label={t('row.options', { lineNumber })}
        onPress={() => onShowOptions(lineNumber)}
        className="items-center justify-center"
      >
        <AppText variant="barCaption" color={isCurrent ? 'accent' : 'foregroundSubtle'}>
          {lineNumber}
        </AppText>
        {isCurrent && <Icon name="ellipsis-horizontal" size="small" color="accent" />}
      </Touchable>
      <Touchable
        aria-label={formatLineLabel(i18n, lineNumber, visibleCount, script)}
        accessibilityState={{ selected: isCurrent }}
        accessibilityHint={t(isHidden ? 'row.reveal' : 'row.play')}
        onPress={() => (isHidden ? revealLine(lineNumber) : playFromLine(lineNumber))}
        onLongPress={() => onShowOptions(lineNumber)}
        className="flex-1"
      >
        <LineText line={getLine(lineNumber)} isCurrent={isCurrent} visibleCount={visibleCount} />
      </Touchable>
      <MarkButton lineNumber={lineNumber} />
    </View>
  );
});
