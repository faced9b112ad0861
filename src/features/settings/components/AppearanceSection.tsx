import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { ChoiceRow } from '@/design-system/components/ChoiceRow';
import type { RadioOption } from '@/design-system/components/radioGroup';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useSetting, useSettingControl } from '@/user-data/hooks';
import {
  PHONE_COLUMN_RANGE,
  SHORTCUTS,
  TABLET_COLUMN_RANGE,
  THEME_MODES,
} from '@/user-data/settings';

import { AccentRow } from './AccentRow';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const themeControl = useSettingControl('theme');
  const phoneColumnControl = useSettingControl('phoneColumnCount');
  const tabletColumnControl = useSettingControl('tabletColumnCount');
  const shortcutCount = useSetting('shortcuts').length;

  function listColumnOptions({ min, max }: { min: number; max: number }): RadioOption<number>[] {
    return Array.from({ length: max - min + 1 }, (_, index) => ({
      value: min + index,
      label: t('grid.columnCount', { count: min + index }),
    }));
  }

  return (
    <RowGroup title={t('section.appearance')}>
      <ChoiceRow
        icon="contrast-outline"
        tint="indigo"
        label={t('theme.label')}
        options={THEME_MODES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        {...themeControl}
      />
      <AccentRow />
      <ActionRow
        icon="image-outline"
        label={t('appIcon')}
        onPress={() => navigation.navigate('AppIcon')}
      />
      <ActionRow
        icon="apps-outline"
        label={t('shortcuts.title')}
        valueText={`${shortcutCount} / ${SHORTCUTS.length}`}
        onPress={() => navigation.navigate('HomeShortcuts')}
      />
      <ChoiceRow
        icon="phone-portrait-outline"
        tint="teal"
        label={t('grid.phone')}
        options={listColumnOptions(PHONE_COLUMN_RANGE)}
        {...phoneColumnControl}
      />
      <ChoiceRow
        icon="tablet-landscape-outline"
        tint="teal"
        label={t('grid.tablet')}
        options={listColumnOptions(TABLET_COLUMN_RANGE)}
        {...tabletColumnControl}
      />
    </RowGroup>
  );
}
