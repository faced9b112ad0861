import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDetail } from '@/catalog/queries';
import { BottomBarButton } from '@/design-system/components/BottomBarButton';
import { usePlayback, useSpeechEngine } from '@/speech/SpeechContext';

import { getSpokenPosition } from '../domain/playbackItems';
import type { ReadAloud } from '../hooks/useReadAloud';

interface ListenButtonProps {
  surnameId: number;
  readAloud: ReadAloud;
}

export function ListenButton({ surnameId, readAloud }: ListenButtonProps): ReactElement {
  const { t } = useTranslation('detail');
  const { stopPlayback } = useSpeechEngine();
  const detail = useDetail(surnameId).data;
  const isActive = usePlayback((state) => getSpokenPosition(state, readAloud.ownerId) !== null);

  function togglePlayback(): void {
    if (isActive) stopPlayback();
    else if (detail) readAloud.speakEntry(detail);
  }

  return (
    <BottomBarButton
      icon={isActive ? 'stop-circle-outline' : 'volume-medium-outline'}
      label={t(isActive ? 'action.stop' : 'action.listen')}
      isActive={isActive}
      disabled={!isActive && !detail}
      onPress={togglePlayback}
    />
  );
}
