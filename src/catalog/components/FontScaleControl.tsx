import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { IconButton } from '@/design-system/components/IconButton';
import { Slider } from '@/design-system/components/Slider';
import { useSettingControl } from '@/user-data/hooks';
import { FONT_SCALE_RANGE } from '@/user-data/settings';

export function FontScaleControl(): ReactElement {
  const { t } = useTranslation('catalog');
  const { value, onChange } = useSettingControl('fontScale');
  const { min, max, step } = FONT_SCALE_RANGE;
  const valueText = `${Math.round(value * 100)}%`;

  function changeScaleBy(delta: number): void {
    onChange(Math.min(max, Math.max(min, Number((value + delta).toFixed(1)))));
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="remove"
        label={t('fontSize.smaller')}
        disabled={value <= min}
        onPress={() => changeScaleBy(-step)}
      />
      <View className="flex-1">
        <Slider
          label={t('fontSize.label')}
          valueText={valueText}
          value={value}
          onChange={onChange}
          {...FONT_SCALE_RANGE}
        />
      </View>
      <IconButton
        icon="add"
        label={t('fontSize.larger')}
        disabled={value >= max}
        onPress={() => changeScaleBy(step)}
      />
      <AppText variant="barCaption" color="foregroundMuted" className="w-10 text-right">
        {valueText}
      </AppText>
    </View>
  );
}
