import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import { createLink } from '@/routes/paths';

const EXAMPLE_LINKS = [
  { labelKey: 'systemIntegration:action.daily', url: createLink('daily') },
  { labelKey: 'links.surname', url: createLink('surname/李') },
  { labelKey: 'systemIntegration:action.search', url: createLink('search?q=wong') },
  { labelKey: 'systemIntegration:action.recite', url: createLink('recite?line=20') },
] as const;

export function LinkSection(): ReactElement {
  const { t } = useTranslation(['systemGuides', 'systemIntegration']);
  const { copyText } = useServices();
  const showToast = useShowToast();

  async function copyLink(url: string): Promise<void> {
    await copyText(encodeURI(url));
    showToast({ message: t('links.copied') });
  }

  return (
    <RowGroup title={t('links.title')} footnote={t('links.note')}>
      {EXAMPLE_LINKS.map(({ labelKey, url }) => (
        <ActionRow
          key={url}
          label={t(labelKey)}
          description={url}
          trailingIcon="copy-outline"
          onPress={() => copyLink(url)}
        />
      ))}
    </RowGroup>
  );
}
