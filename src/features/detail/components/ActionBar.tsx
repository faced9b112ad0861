import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/design-system/components/BottomBar';
import { BottomBarButton } from '@/design-system/components/BottomBarButton';

import { AddToListButton } from './AddToListButton';

export function ActionBar({ surnameId }: { surnameId: number }): ReactElement {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  return (
    <BottomBar className="flex-row">
      <BottomBarButton
        icon="brush-outline"
        label={t('action.trace')}
        onPress={() => navigation.navigate('Tracer', { surnameId })}
      />
      <BottomBarButton
        icon="create-outline"
        label={t('action.note')}
        onPress={() => navigation.navigate('NoteEditor', { surnameId })}
      />
      <AddToListButton surnameId={surnameId} />
      <BottomBarButton
        icon="share-outline"
        label={t('action.share')}
        onPress={() => navigation.navigate('ShareCard', { surnameId })}
      />
    </BottomBar>
  );
}
