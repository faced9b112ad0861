import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { Overline } from '@/design-system/components/Overline';
import { SteppedSlider } from '@/design-system/components/SteppedSlider';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { countVisibleCharacters, formatMaskedLine, type VisibilityOptions } from '../domain/lines';
import { LINE_NUMBER_RANGE, moveRangeBound, type LoopRange } from '../domain/sequence';

const REPEAT_COUNTS = [1, 3, 5, 10, Infinity];

interface RangeEditorProps extends VisibilityOptions {
  range: LoopRange;
  onChange: (range: LoopRange) => void;
}

export function RangeEditor({
  range,
  onChange,
  ...visibilityOptions
}: RangeEditorProps): ReactElement {
  const { t } = useTranslation('recite', { keyPrefix: 'memorise' });
  const { script } = useTheme();
  const formatLine = (lineNumber: number): string =>
    formatMaskedLine(lineNumber, countVisibleCharacters(lineNumber, visibilityOptions), script);

  return (
    <>
      {(['first', 'last'] as const).map((bound) => (
        <View key={bound} className="gap-1">
          <Overline
            title={t(`${bound}.label`)}
            trailing={
              <AppText face="serif" className="tracking-[2px]">
                {formatLine(range[bound])}
              </AppText>
            }
          />
          <SteppedSlider
            label={t(`${bound}.label`)}
            decrementLabel={t(`${bound}.decrement`)}
            incrementLabel={t(`${bound}.increment`)}
            range={LINE_NUMBER_RANGE}
            value={range[bound]}
            formatValue={String}
            onChange={(lineNumber) => onChange(moveRangeBound(range, bound, lineNumber))}
          />
        </View>
      ))}
      <View className="gap-1">
        <Overline title={t('repeatCount')} />
        <ChipGroup
          label={t('repeatCount')}
          options={REPEAT_COUNTS.map((value) => ({
            value,
            label: value === Infinity ? t('endless') : String(value),
          }))}
          value={range.repeatCount}
          onChange={(repeatCount) => onChange({ ...range, repeatCount })}
        />
      </View>
    </>
  );
}
