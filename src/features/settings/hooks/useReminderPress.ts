import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/platform/ServicesContext';
import { surnameIdSchema } from '@/user-data/settings';

/** Opens the surname of a pressed notification, with Home under it. */
export function useReminderPress(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifier.subscribeToPresses((value) => {
        const surnameId = surnameIdSchema.safeParse(value).data;
        if (surnameId === undefined) return;
        navigation.dispatch(
          CommonActions.reset({
            routes: [{ name: 'Tabs' }, { name: 'Detail', params: { surnameId } }],
          }),
        );
      }),
    [notifier, navigation],
  );
}
