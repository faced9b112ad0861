import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCharacters } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { ShortlistButton } from './ShortlistButton';

interface UnlistedNameCardProps {
  surname: Surname;
  givenName: string;
}

/** A shortlisted name that the list lacks, such as one imported from another app version. */
export function UnlistedNameCard({ surname, givenName }: UnlistedNameCardProps): ReactElement {
  const { t } = useTranslation('naming');
  const fullName = getCharacters(surname, useTheme().script) + givenName;
  return (
    <Card className="grow gap-1 p-4">
      <View className="-mr-2 flex-row items-center">
        <AppText role="heading" variant="display" face="system" className="flex-1">
          {fullName}
        </AppText>
        <ShortlistButton surnameId={surname.id} givenName={givenName} fullName={fullName} />
      </View>
      <AppText variant="label" color="foregroundMuted">
        {t('shortlist.unlisted')}
      </AppText>
    </Card>
  );
}
