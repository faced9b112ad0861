import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/design-system/components/Icon';
import { RowContent } from '@/design-system/components/RowContent';
import { Touchable } from '@/design-system/components/Touchable';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { ACCENTS } from '@/design-system/tokens/colors';
import { useSettingControl } from '@/user-data/hooks';

/** The swatches wrap below the label when less than this width remains, at a text scale of 1. */
const LABEL_MIN_WIDTH = 136;

export function AccentRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { colors, textScale } = useTheme();
  const { value, onChange } = useSettingControl('accent');
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <View className="grow" style={{ flexBasis: LABEL_MIN_WIDTH * textScale }}>
        <RowContent
          icon="color-palette-outline"
          tint={value}
          label={t('accent.label')}
          description={t(`accent.${value}`)}
        />
      </View>
      <View role="radiogroup" aria-label={t('accent.label')} className="flex-row py-1.5 pr-2.5">
        {ACCENTS.map((accent) => (
          <Touchable
            key={accent}
            role="radio"
            aria-checked={accent === value}
            aria-label={t(`accent.${accent}`)}
            onPress={() => onChange(accent)}
            className="items-center justify-center"
          >
            <View
              className="h-8 w-8 items-center justify-center rounded-full"
              style={{ backgroundColor: colors[accent] }}
            >
              {accent === value && <Icon name="checkmark" color="card" />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
