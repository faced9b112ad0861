import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import { DEFAULT_APP_ICON, type AppIconName } from '@/platform/SystemServices';

interface AppIconControl {
  currentIcon: AppIconName;
  isAvailable: boolean;
  /** Changes only `currentIcon` when `isAvailable` is false. */
  selectIcon: (name: AppIconName) => void;
}

export function useAppIcon(): AppIconControl {
  const { t } = useTranslation('systemIntegration');
  const { appIcon } = useServices();
  const showToast = useShowToast();
  const [currentIcon, setCurrentIcon] = useState(() => appIcon?.getIcon() ?? DEFAULT_APP_ICON);
  const { mutate: changeIcon, isPending } = useMutation({
    mutationFn: async (name: AppIconName) => appIcon?.setIcon(name),
    onSuccess: (_result, name) => setCurrentIcon(name),
    onError: () => showToast({ message: t('icon.changeFailed') }),
  });

  return {
    currentIcon,
    isAvailable: appIcon !== null,
    selectIcon: (name) => {
      if (!isPending && name !== currentIcon) changeIcon(name);
    },
  };
}
