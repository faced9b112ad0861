import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SurnamePicker } from '@/catalog/components/SurnamePicker';
import type { Surname } from '@/catalog/types';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import type { ScreenProps } from '@/routes/params';
import { useSetSetting } from '@/user-data/hooks';

export function SurnamePickerScreen({
  route,
  navigation,
}: ScreenProps<'SurnamePicker'>): ReactElement {
  const { t } = useTranslation('search');
  const setSetting = useSetSetting();

  function selectSurname({ id }: Surname): void {
    if (route.params.purpose === 'naming') {
      navigation.popTo('Naming', { surnameId: id });
    } else {
      setSetting('mySurnameId', id);
      navigation.goBack();
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('pickerTitle')} />}>
      <SurnamePicker onSelect={selectSurname} />
    </Screen>
  );
}
