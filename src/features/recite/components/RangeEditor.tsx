import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/design-system/components/ChipGroup';
import { Overline } from '@/design-system/components/Overline';
import { SteppedSlider } from '@/design-system/components/SteppedSlider';

import { LINE_NUMBER_RANGE, moveRangeBound, type LoopRange } from '../domain/sequence';

const REPEAT_COUNTS = [1, 3, 5, 10, Infinity];

interface RangeEditorProps {
  range: LoopRange;
  onChange: (range: LoopRange) => void;
}

export function RangeEditor({ range, onChange }: RangeEditorProps): ReactElement {
  const { t } = useTranslation('recite', { keyPrefix: 'memorise' });
  return (
    <View className="gap-3 p-3">
      {(['first', 'last'] as const).map((bound) => (
        <View key={bound} className="gap-1">
          <Overline title={t(`${bound}.label`)} />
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
    </View>
  );
}
