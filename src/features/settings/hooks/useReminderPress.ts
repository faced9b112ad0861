import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/platform/ServicesContext';
import { surnameIdSchema } from '@/user-data/settings';

/** Opens the surname of a pressed notification like a deep link, above the current screen. */
export function useReminderPress(): void {
  const { notifier } = useServices();
  const linkTo = useLinkTo();

  useEffect(
    () =>
      notifier.subscribeToPresses((value) => {
        const surnameId = surnameIdSchema.safeParse(value).data;
        if (surnameId !== undefined) linkTo(`/surname/${surnameId}`);
      }),
    [notifier, linkTo],
  );
}
