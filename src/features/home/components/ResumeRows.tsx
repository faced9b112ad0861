import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useUserData } from '@/user-data/hooks';

import { ContinueBrowsingRow } from './ContinueBrowsingRow';

export function ResumeRows(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const noteCount = useUserData((data) => data.notes.size);
  return (
    <RowGroup>
      <ContinueBrowsingRow />
      <ActionRow
        icon="create-outline"
        tint="teal"
        label={t('notes')}
        valueText={t('noteCount', { count: noteCount })}
        onPress={() => navigation.navigate('Notes')}
      />
    </RowGroup>
  );
}
