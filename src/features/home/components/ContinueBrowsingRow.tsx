import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBucketLabel, getBucketKey } from '@/catalog/buckets';
import { getSurname } from '@/catalog/surnames';
import { getTitle } from '@/catalog/surnameText';
import { ActionRow } from '@/design-system/components/ActionRow';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

export function ContinueBrowsingRow(): ReactElement {
  const { t, i18n } = useTranslation('home');
  const preferences = useReadingPreferences();
  const navigation = useNavigation();
  const position = useSetting('browsePosition');

  if (position === null) {
    return (
      <ActionRow
        icon="book-outline"
        label={t('startBrowsing')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Browse' })}
      />
    );
  }

  const surname = getSurname(position.surnameId);
  const params = {
    ...position,
    bucketKey: getBucketKey(position.dimension, surname, preferences.script) ?? '',
  };
  return (
    <ActionRow
      icon="book-outline"
      label={t('continueBrowsing')}
      description={`${formatBucketLabel(i18n, params)} · ${getTitle(surname, preferences)}`}
      onPress={() => navigation.navigate('Bucket', params)}
    />
  );
}
