import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import type { FavouriteList } from '@/user-data/favourites';

interface ListCheckboxProps {
  list: FavouriteList;
  isChecked: boolean;
  onPress: () => void;
}

export function ListCheckbox({ list, isChecked, onPress }: ListCheckboxProps): ReactElement {
  const { t } = useTranslation('catalog');
  const surnameCount = list.surnameIds.length;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={list.name}
      accessibilityHint={t('surnameCount', { count: surnameCount })}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        color={isChecked ? 'accent' : 'foregroundSubtle'}
        size="large"
      />
      <AppText face="system" className="flex-1">
        {list.name}
      </AppText>
      <AppText variant="label" color="foregroundSubtle">
        {surnameCount}
      </AppText>
    </Touchable>
  );
}
