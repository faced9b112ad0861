import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCharacters } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { ShortlistButton } from './ShortlistButton';
import { formatUnlistedName } from '../domain/nameText';
import type { NameList } from '../domain/types';

interface UnlistedNameCardProps {
  list: NameList;
  surname: Surname;
  /** In simplified characters. */
  givenName: string;
}

/** A shortlisted name that the list lacks, because an update removed it or it was imported. */
export function UnlistedNameCard({
  list,
  surname,
  givenName,
}: UnlistedNameCardProps): ReactElement {
  const { t } = useTranslation('naming');
  const { script } = useTheme();
  const fullName = getCharacters(surname, script) + formatUnlistedName(list, givenName, script);
  return (
    <Card className="gap-1 p-4">
      <View className="-mr-2 flex-row items-center">
        <AppText
          role="heading"
          variant="display"
          face="system"
          accessibilityLanguage="zh"
          className="flex-1"
        >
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
