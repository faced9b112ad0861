import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalizedText } from '@/catalog/types';
import { Callout } from '@/design-system/components/Callout';

import { EntryText } from './EntryText';

export function CulturalNote({ text }: { text: LocalizedText }): ReactElement {
  const { t } = useTranslation('detail');
  return (
    <Callout title={t('culturalNote')} tag={t('referenceOnly')}>
      <EntryText text={text} size="note" />
    </Callout>
  );
}
