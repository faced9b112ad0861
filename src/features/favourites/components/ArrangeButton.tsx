import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/design-system/components/AppText';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { Icon } from '@/design-system/components/Icon';
import { OptionList } from '@/design-system/components/OptionList';
import { Overline } from '@/design-system/components/Overline';
import { Sheet } from '@/design-system/components/Sheet';
import { Touchable } from '@/design-system/components/Touchable';
import { useSettingControl } from '@/user-data/hooks';
import { FAVOURITE_GROUPINGS, FAVOURITE_SORT_ORDERS } from '@/user-data/settings';

export function ArrangeButton(): ReactElement {
  const { t } = useTranslation('favourites');
  const sortControl = useSettingControl('favouriteSortOrder');
  const groupingControl = useSettingControl('favouriteGrouping');
  const [isOpen, setIsOpen] = useState(false);
  const sortText = t(`sortOrder.${sortControl.value}`);
  const summary =
    groupingControl.value === 'none'
      ? sortText
      : `${t(`grouping.${groupingControl.value}`)} · ${sortText}`;

  return (
    <>
      <Touchable
        aria-label={`${t('arrange')}, ${summary}`}
        onPress={() => setIsOpen(true)}
        className="shrink flex-row items-center gap-1.5 px-1"
      >
        <Icon name="swap-vertical" size="small" color="foregroundMuted" />
        <AppText variant="button" face="sans" color="foregroundMuted" className="shrink">
          {summary}
        </AppText>
        <Icon name="chevron-down" size="small" color="foregroundSubtle" />
      </Touchable>
      <Sheet title={t('arrange')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Overline title={t('sortOrder.label')} />
        <OptionList
          label={t('sortOrder.label')}
          options={FAVOURITE_SORT_ORDERS.map((value) => ({
            value,
            label: t(`sortOrder.${value}`),
          }))}
          {...sortControl}
        />
        <Overline title={t('grouping.label')} />
        <ChipGroup
          label={t('grouping.label')}
          options={FAVOURITE_GROUPINGS.map((value) => ({ value, label: t(`grouping.${value}`) }))}
          {...groupingControl}
        />
      </Sheet>
    </>
  );
}
