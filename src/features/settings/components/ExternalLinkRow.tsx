import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import type { RowContentProps } from '@/design-system/components/RowContent';
import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import { useIsOnline } from '@/platform/useIsOnline';

interface ExternalLinkRowProps extends Omit<RowContentProps, 'description'> {
  url: string;
}

/** Opens `url` in the system browser. */
export function ExternalLinkRow({ url, ...content }: ExternalLinkRowProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { openUrl } = useServices();
  const showToast = useShowToast();
  const isOnline = useIsOnline();

  function openLink(): void {
    if (isOnline) openUrl(url).catch(() => showToast({ message: t('link.failed') }));
    else showToast({ message: t('link.offline') });
  }

  return (
    <ActionRow
      {...content}
      description={isOnline ? undefined : t('common:unavailableOffline')}
      trailingIcon={isOnline ? 'open-outline' : 'cloud-offline-outline'}
      onPress={openLink}
    />
  );
}
