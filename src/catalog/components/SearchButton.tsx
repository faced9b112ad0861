import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system/components/IconButton';

export function SearchButton(): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      label={t('search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
