import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SteppedSlider } from '@/design-system/components/SteppedSlider';
import { useSettingControl } from '@/user-data/hooks';
import { FONT_SCALE_RANGE } from '@/user-data/settings';

export function FontScaleControl(): ReactElement {
  const { t } = useTranslation('catalog');
  const fontScaleControl = useSettingControl('fontScale');
  return (
    <SteppedSlider
      label={t('fontSize.label')}
      decrementLabel={t('fontSize.smaller')}
      incrementLabel={t('fontSize.larger')}
      range={FONT_SCALE_RANGE}
      formatValue={(scale) => `${Math.round(scale * 100)}%`}
      {...fontScaleControl}
    />
  );
}
