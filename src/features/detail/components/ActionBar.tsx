import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '@/design-system/components/BottomBar';
import { BottomBarButton } from '@/design-system/components/BottomBarButton';

import { AddToListButton } from './AddToListButton';
import { ListenButton } from './ListenButton';
import { ReadAloudPanel } from './ReadAloudPanel';
import type { ReadAloud } from '../hooks/useReadAloud';

interface ActionBarProps {
  surnameId: number;
  readAloud: ReadAloud;
}

export function ActionBar({ surnameId, readAloud }: ActionBarProps): ReactElement {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  return (
    <BottomBar>
      <ReadAloudPanel ownerId={readAloud.ownerId} />
      <View className="flex-row">
        <ListenButton surnameId={surnameId} readAloud={readAloud} />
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
      </View>
    </BottomBar>
  );
}
