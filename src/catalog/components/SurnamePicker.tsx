import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Callout } from '@/design-system/components/Callout';
import { Overline } from '@/design-system/components/Overline';
import { SearchField } from '@/design-system/components/SearchField';

import { compareByPopulation } from '../compareByPopulation';
import { SURNAMES } from '../surnames';
import type { Surname } from '../types';
import { SurnameSearch } from './SurnameSearch';
import { SurnameTiles } from './SurnameTiles';

const COMMON_SURNAME_COUNT = 24;
const COMMON_SURNAMES = SURNAMES.filter(
  ({ popRank }) => popRank !== null && popRank <= COMMON_SURNAME_COUNT,
).sort(compareByPopulation);

interface SurnamePickerProps {
  /** Hidden once the user types, which leaves room for the results above the keyboard. */
  heading?: ReactElement;
  onSelect: (surname: Surname, spelling?: string) => void;
}

/** A search field over the most common surnames. It fills the body of a screen. */
export function SurnamePicker({ heading, onSelect }: SurnamePickerProps): ReactElement {
  const { t } = useTranslation('search');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const spellingHelp = (
    <Callout title={t('helpTitle')}>
      <AppText variant="label" color="foregroundMuted">
        {t('pickerHelpMessage')}
      </AppText>
    </Callout>
  );

  return (
    <View className="flex-1">
      <View className="items-center px-4 pt-4">
        <View className="w-full max-w-reading gap-5">
          {query === '' && heading}
          <SearchField
            label={t('fieldLabel')}
            placeholder={t('placeholder')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      </View>
      <SurnameSearch query={deferredQuery} onPress={onSelect} spellingHelp={spellingHelp}>
        <View className="gap-2">
          <Overline title={t('commonHeading')} />
          <SurnameTiles surnames={COMMON_SURNAMES} onPress={onSelect} />
        </View>
      </SurnameSearch>
    </View>
  );
}
