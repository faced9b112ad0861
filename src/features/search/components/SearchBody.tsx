import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SurnameSearch } from '@/catalog/components/SurnameSearch';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { Callout } from '@/design-system/components/Callout';
import { useOpenDetail } from '@/routes/useOpenDetail';

import { SearchExamples } from './SearchExamples';

interface SearchBodyProps {
  query: string;
  onSelectExample: (query: string) => void;
  onOpenHandwriting: () => void;
}

export function SearchBody({
  query,
  onSelectExample,
  onOpenHandwriting,
}: SearchBodyProps): ReactElement {
  const { t } = useTranslation('search');
  const openDetail = useOpenDetail();

  function openResult(surname: Surname): void {
    Keyboard.dismiss();
    openDetail(surname);
  }

  return (
    <SurnameSearch
      query={query}
      onPress={openResult}
      emptyAction={<Button icon="brush-outline" label={t('draw')} onPress={onOpenHandwriting} />}
      spellingHelp={
        <Callout title={t('helpTitle')}>
          <AppText variant="label" color="foregroundMuted">
            {t('helpMessage')}
          </AppText>
          <Button
            variant="text"
            label={t('draw')}
            onPress={onOpenHandwriting}
            className="-m-2 self-start"
          />
        </Callout>
      }
    >
      <SearchExamples onSelect={onSelectExample} />
    </SurnameSearch>
  );
}
