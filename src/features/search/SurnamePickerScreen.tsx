import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SurnamePicker } from '@/catalog/components/SurnamePicker';
import { useSetMySurname } from '@/catalog/mySurname';
import type { Surname } from '@/catalog/types';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import type { ScreenProps } from '@/routes/params';

export function SurnamePickerScreen({
  route,
  navigation,
}: ScreenProps<'SurnamePicker'>): ReactElement {
  const { t } = useTranslation('search');
  const setMySurname = useSetMySurname();

  function selectSurname(surname: Surname, spelling?: string): void {
    if (route.params.purpose === 'naming') {
      navigation.popTo('Naming', { surnameId: surname.id });
    } else {
      setMySurname(surname, spelling);
      navigation.goBack();
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('pickerTitle')} />}>
      <SurnamePicker onSelect={selectSurname} />
    </Screen>
  );
}
