import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import { subscribeToForeground } from '@/platform/subscribeToForeground';
import { useSettingControl } from '@/user-data/hooks';

const DEFAULT_TIME = '09:00';

interface ReminderSwitch {
  value: boolean;
  onChange: (isOn: boolean) => void;
  isDenied: boolean;
}

/** Turns the reminder on, at its previous time, when the notification permission is granted. */
export function useReminderSwitch(): ReminderSwitch {
  const { t } = useTranslation('settings');
  const { notifier } = useServices();
  const showToast = useShowToast();
  const { value: time, onChange: setTime } = useSettingControl('notifyTime');
  const [isDenied, setIsDenied] = useState(false);
  const [previousTime, setPreviousTime] = useState(time ?? DEFAULT_TIME);
  if (time !== null && time !== previousTime) setPreviousTime(time);

  function applyPermission(isGranted: boolean): void {
    setIsDenied(!isGranted);
    if (isGranted) setTime(previousTime);
  }

  const { mutate: requestPermission, isPending } = useMutation({
    mutationFn: () => notifier.requestPermission(t('reminder.label')),
    onSuccess: applyPermission,
    onError: () => showToast({ message: t('reminder.requestFailed') }),
  });
  const { mutate: checkPermission } = useMutation({
    mutationFn: () => notifier.hasPermission(),
    onSuccess: applyPermission,
  });

  // After a denial, the user can grant the permission in the system settings and return.
  useEffect(
    () => (isDenied ? subscribeToForeground(checkPermission) : undefined),
    [isDenied, checkPermission],
  );

  return {
    value: time !== null || isPending,
    onChange: (isOn) => (isOn ? requestPermission() : setTime(null)),
    isDenied,
  };
}
