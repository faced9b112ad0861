import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      variant="plain"
      label={t('back')}
      onPress={() => navigation.goBack()}
      className="-ml-3 -mr-1"
    />
  );
}
